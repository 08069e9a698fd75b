from sqlalchemy import select

from dev.logins import STUDENT_EMAIL, STUDENT_ID
from dev.seed.times import get_relative_time
from homerow.accounts.operations import get_or_create_user
from homerow.extensions import db
from homerow.tasks.assignments import assign_task
from homerow.tasks.models import Task, TaskAssignment

# title, notes, due (day offset, hour), whether the test student has done it
ASSIGNED_TASKS = [
    ("Set up college email", "Add your college account to your phone's mail app.", (-20, 17), True),
    (
        "Return the signed lab form",
        "Hand it in at the department office, room C1.",
        (-3, 16),
        False,
    ),
    (
        "Book a tutor meeting",
        "Choose a 15-minute slot to go through your term 1 results.",
        (2, 17),
        False,
    ),
]
PERSONAL_TASKS = [
    (
        "Finish the ER diagram",
        "Check the many-to-many between orders and products.",
        (0, 23),
        False,
    ),
    ("Update my CV", "Add the Python project.", (4, 17), False),
    ("Revise subnetting", "Redo the worksheet without the notes.", (12, 18), False),
    ("Try the SQL practice set", "Chapters 3 and 4", None, False),
    ("Renew library books", None, (-2, 17), True),
]


def seed_tasks() -> None:
    seed_assigned_tasks()
    seed_personal_tasks()


def seed_assigned_tasks() -> None:
    for title, notes, due, is_done in ASSIGNED_TASKS:
        content = {"title": title, "notes": notes, "due_at": get_relative_time(*due)}
        assignment = assign_task(
            TaskAssignment(), content | {"programme_year": 1, "student_ids": None}
        )
        tasks = db.session.scalars(select(Task).filter_by(assignment_id=assignment.id)).all()
        # The earlier the due date, the larger the share of the year that has done the task.
        done_count = len(tasks) * min(1, 0.5 - due[0] / 10)
        for index, task in enumerate(tasks):
            task.done = is_done if task.student_id == STUDENT_ID else index < done_count


def seed_personal_tasks() -> None:
    user = get_or_create_user(STUDENT_EMAIL)
    db.session.add_all(
        Task(
            user_id=user.id,
            title=title,
            notes=notes,
            due_at=get_relative_time(*due) if due else None,
            done=is_done,
            updated_at=get_relative_time(-2, 12),
        )
        for title, notes, due, is_done in PERSONAL_TASKS
    )
