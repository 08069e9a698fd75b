from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from homerow.accounts.models import create_student_id_constraint
from homerow.core.clock import get_current_time
from homerow.core.models import Record


class TaskSource(StrEnum):
    ASSIGNED = "assigned"
    PERSONAL = "personal"


def get_task_source(student_id: str | None) -> TaskSource:
    return TaskSource.ASSIGNED if student_id else TaskSource.PERSONAL


class Task(Record):
    """A personal task belongs to user_id, and an assigned task to student_id."""

    __tablename__ = "tasks"
    __table_args__ = (
        create_student_id_constraint(),
        CheckConstraint("num_nonnulls(user_id, student_id) = 1", name="single_owner"),
        CheckConstraint(
            "(assignment_id IS NOT NULL) = (student_id IS NOT NULL AND NOT deleted)",
            name="assignment_presence",
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # No foreign key: a task outlives an import that omits its student, and never blocks one.
    student_id: Mapped[str | None] = mapped_column(index=True)
    assignment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("task_assignments.id"), index=True
    )
    title: Mapped[str]
    notes: Mapped[str | None]
    due_at: Mapped[datetime | None]
    done: Mapped[bool] = mapped_column(default=False)
    deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]

    @property
    def source(self) -> TaskSource:
        return get_task_source(self.student_id)


class TaskAssignment(Record):
    """What staff assigned. Each recipient has a Task that copies its content."""

    __tablename__ = "task_assignments"
    __table_args__ = (
        CheckConstraint("programme_year IN (1, 2)", name="programme_year_range"),
        Index(None, "created_at", "id"),
    )

    title: Mapped[str]
    notes: Mapped[str | None]
    due_at: Mapped[datetime | None]
    programme_year: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def assigned_count(cls) -> Mapped[int]:
        statement = select(func.count(Task.id)).where(Task.assignment_id == cls.id)
        return column_property(statement.scalar_subquery())

    @declared_attr
    @classmethod
    def done_count(cls) -> Mapped[int]:
        statement = select(func.count(Task.id)).where(Task.assignment_id == cls.id, Task.done)
        return column_property(statement.scalar_subquery())
