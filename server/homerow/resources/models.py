from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.core.models import Record
from homerow.modules.models import Module


class ResourceType(StrEnum):
    LINK = auto()
    PAST_PAPER = auto()
    MATERIAL = auto()


class Resource(Record):
    __tablename__ = "resources"
    __table_args__ = (Index(None, "title", "id"),)

    title: Mapped[str]
    type: Mapped[ResourceType]
    module_id: Mapped[UUID | None] = mapped_column(ForeignKey("modules.id", ondelete="SET NULL"))
    url: Mapped[str]
    module: Mapped[Module | None] = relationship(viewonly=True)
