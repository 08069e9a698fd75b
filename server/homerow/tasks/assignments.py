"""Staff operations that assign a task to students and delete the assignment."""

from datetime import UTC, datetime

from sqlalchemy import insert, select, update

from homerow.accounts.models import Student
from homerow.core.clock import get_current_time
from homerow.core.records import delete_record, save_record
from homerow.core.schemas import Values
from homerow.errors import InvalidFieldsError
from homerow.extensions import db
from homerow.tasks.models import Task, TaskAssignment

# Precedes every edit, so the first one wins even when the device's clock is behind the server's.
INITIAL_UPDATED_AT = datetime.fromtimestamp(0, UTC)


def assign_task(assignment: TaskAssignment, values: Values) -> TaskAssignment:
    """Create a task for each recipient that is on the student list now."""
    student_ids = find_recipient_ids(values["student_ids"], values["programme_year"])
    content = {
        "title": values["title"],
        "notes": values["notes"] or None,
        "due_at": values["due_at"],
    }
    save_record(assignment, content | {"programme_year": values["programme_year"]})
    task_values = content | {"assignment_id": assignment.id, "updated_at": INITIAL_UPDATED_AT}
    db.session.execute(
        insert(Task), [task_values | {"student_id": student_id} for student_id in student_ids]
    )
    return assignment


def find_recipient_ids(student_ids: list[str] | None, programme_year: int | None) -> set[str]:
    if bool(student_ids) == bool(programme_year):
        raise InvalidFieldsError({"studentIds": ["Give either student IDs or a year."]})
    condition = (
        Student.student_id.in_(student_ids)
        if student_ids
        else Student.programme_year == programme_year
    )
    recipient_ids = set(db.session.scalars(select(Student.student_id).where(condition)))
    if unknown_ids := sorted(set(student_ids or []) - recipient_ids):
        message = f"Not on the student list: {', '.join(unknown_ids)}."
        raise InvalidFieldsError({"studentIds": [message]})
    if not recipient_ids:
        message = f"The student list has nobody in year {programme_year}."
        raise InvalidFieldsError({"programmeYear": [message]})
    return recipient_ids


def delete_assignment(assignment: TaskAssignment) -> None:
    """Leave tombstones, so that a queued edit cannot recreate a task as a personal one."""
    db.session.execute(
        update(Task)
        .where(Task.assignment_id == assignment.id)
        .values(assignment_id=None, deleted=True, updated_at=get_current_time())
    )
    delete_record(assignment)
