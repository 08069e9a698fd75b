"""A student's tasks, synchronised between devices by last write wins."""

from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from homerow.accounts.models import SignedInUser
from homerow.core.clock import get_current_time
from homerow.core.rows import fetch_rows
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.tasks.models import Task, TaskSource, get_task_source

PERSONAL_ONLY_FIELDS = ("title", "notes", "due_at", "deleted")
EDIT_PARAMETERS: Values = {
    name: bindparam(name) for name in (*PERSONAL_ONLY_FIELDS, "done", "updated_at")
}

SELECT_TASKS = (
    select(Task)
    .where(or_(Task.user_id == bindparam("user_id"), Task.student_id == bindparam("student_id")))
    .where(~Task.deleted)
    .order_by(Task.due_at, Task.title, Task.id)
)
UPSERT_PERSONAL_TASK = select(Task).from_statement(
    insert(Task)
    .values(id=bindparam("id"), user_id=bindparam("user_id"), **EDIT_PARAMETERS)
    .on_conflict_do_update(
        index_elements=[Task.id],
        set_=EDIT_PARAMETERS,
        where=(Task.user_id == bindparam("user_id")) & (Task.updated_at < bindparam("updated_at")),
    )
    .returning(Task)
)


def list_tasks(user: SignedInUser) -> list[Values]:
    tasks = fetch_rows(SELECT_TASKS, user_id=user.id, student_id=user.student_id)
    return [task | {"source": get_task_source(task["student_id"])} for task in tasks]


def apply_task_edit(user: SignedInUser, task_id: UUID, values: Values) -> Task:
    """Create or update the task, and return the winning version. The stored one wins a tie."""
    edit = values | {
        "notes": values["notes"] or None,
        "updated_at": min(values["updated_at"], get_current_time()),
    }
    parameters = {"id": task_id, "user_id": user.id, **edit}
    if written_task := db.session.scalar(UPSERT_PERSONAL_TASK, parameters):
        return written_task

    # ON CONFLICT has locked the row although it wrote nothing, so concurrent edits wait.
    task = db.session.get_one(Task, task_id)
    if task.source is TaskSource.ASSIGNED and task.student_id == user.student_id:
        apply_assigned_task_edit(task, edit)
    elif task.user_id != user.id:
        raise ApiError(403, "task_forbidden", f"Task id={task_id} belongs to another account")
    return task


def apply_assigned_task_edit(task: Task, edit: Values) -> None:
    # The tombstone of a deleted assignment wins over every edit.
    if task.deleted:
        return
    if any(edit[name] != getattr(task, name) for name in PERSONAL_ONLY_FIELDS):
        raise ApiError(403, "task_read_only", f"Only done can change on assigned task id={task.id}")
    if edit["updated_at"] > task.updated_at:
        task.done = edit["done"]
        task.updated_at = edit["updated_at"]


def delete_personal_tasks(user_id: UUID) -> None:
    db.session.execute(delete(Task).where(Task.user_id == user_id))
