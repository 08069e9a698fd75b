from uuid import UUID

from sqlalchemy import select

from homerow.core.pagination import Page, select_page
from homerow.core.records import get_record
from homerow.core.schemas import CursorQuerySchema, Values, create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.extensions import db
from homerow.tasks.assignments import assign_task, delete_assignment
from homerow.tasks.models import TaskAssignment
from homerow.tasks.schemas import NewTaskAssignmentSchema, TaskAssignmentSchema

blueprint = create_staff_blueprint("tasks")


@blueprint.get("/tasks")
@blueprint.arguments(CursorQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(TaskAssignmentSchema))
def list_assignments(cursor: str | None = None) -> Page:
    """List the assignments with their completion counts, newest first, 50 a page"""
    sort_columns = (TaskAssignment.created_at, TaskAssignment.id)
    return select_page(select(TaskAssignment), sort_columns, cursor)


@blueprint.post("/tasks")
@blueprint.arguments(NewTaskAssignmentSchema)
@blueprint.response(201, TaskAssignmentSchema)
def create_assignment(values: Values) -> TaskAssignment:
    """Assign a task to a programme year or to listed students"""
    assignment = assign_task(TaskAssignment(), values)
    db.session.commit()
    return assignment


@blueprint.delete("/tasks/<uuid:id>")
@blueprint.response(204)
def remove_assignment(id: UUID) -> None:
    """Delete an assignment from every recipient's tasks"""
    delete_assignment(get_record(TaskAssignment, id))
    db.session.commit()
