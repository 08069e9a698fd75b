from uuid import UUID

from flask_smorest import Blueprint

from homerow.accounts.access import require_user
from homerow.accounts.models import SignedInUser
from homerow.core.openapi import document_errors
from homerow.core.schemas import Values, create_list_schema
from homerow.extensions import db
from homerow.tasks.models import Task
from homerow.tasks.operations import apply_task_edit, list_tasks
from homerow.tasks.schemas import TaskEditSchema, TaskSchema

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/me/tasks")
@require_user
@blueprint.response(200, create_list_schema(TaskSchema))
def list_own_tasks(user: SignedInUser) -> Values:
    """List the account's personal and assigned tasks by due date, without tombstones"""
    return {"items": list_tasks(user)}


@blueprint.put("/me/tasks/<uuid:id>")
@require_user
@blueprint.arguments(TaskEditSchema)
@blueprint.response(200, TaskSchema)
@document_errors(403)
def put_task(values: Values, user: SignedInUser, id: UUID) -> Task:
    """Create, edit or delete a task, and return the version with the later updatedAt"""
    task = apply_task_edit(user, id, values)
    db.session.commit()
    return task
