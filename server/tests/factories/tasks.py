from factory import LazyFunction, Sequence
from sqlalchemy import select

from homerow.extensions import db
from homerow.tasks.assignments import assign_task
from homerow.tasks.models import Task, TaskAssignment
from homerow.tasks.schemas import NewTaskAssignmentSchema
from tests.factories.accounts import UserFactory
from tests.factories.base import BaseFactory
from tests.support.times import get_offset_time


class PersonalTaskFactory(BaseFactory):
    class Meta:
        model = Task

    user_id = LazyFunction(lambda: UserFactory().id)
    title = Sequence(lambda index: f"Task {index}")
    updated_at = LazyFunction(lambda: get_offset_time(hours=-1))


def create_assigned_task(student_id):
    body = {"title": "Book a tutor meeting", "studentIds": [student_id]}
    assignment = assign_task(TaskAssignment(), NewTaskAssignmentSchema().load(body))
    db.session.commit()
    return db.session.scalars(select(Task).filter_by(assignment_id=assignment.id)).one()


def build_task_edit(updated_at=None, **values):
    updated_at = updated_at or get_offset_time()
    return {"title": "Update my CV", "done": False, "updatedAt": updated_at.isoformat()} | values
