from uuid import UUID

from flask_smorest import Blueprint

from homerow.announcements import operations
from homerow.announcements.models import Announcement, Category
from homerow.announcements.schemas import AnnouncementQuerySchema, AnnouncementSchema
from homerow.core.pagination import Page
from homerow.core.responses import cache_public_response
from homerow.core.schemas import create_page_schema

blueprint = Blueprint("announcements", __name__)


@blueprint.get("/announcements")
@cache_public_response
@blueprint.arguments(AnnouncementQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(AnnouncementSchema))
def list_announcements(category: Category | None = None, cursor: str | None = None) -> Page:
    """List published announcements: pinned first, then newest first"""
    return operations.list_published_announcements(category, cursor)


@blueprint.get("/announcements/<uuid:id>")
@cache_public_response
@blueprint.response(200, AnnouncementSchema)
def get_announcement(id: UUID) -> Announcement:
    """Read a published announcement"""
    return operations.get_published_announcement(id)
