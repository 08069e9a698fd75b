from uuid import UUID

from flask_smorest import Blueprint

from homerow.core.schemas import DeviceHeaderSchema, Values
from homerow.extensions import db
from homerow.notifications.feed import read_feed
from homerow.notifications.preferences import delete_preferences, save_preferences
from homerow.notifications.schemas import (
    NotificationFeedQuerySchema,
    NotificationFeedSchema,
    NotificationPreferencesRequestSchema,
    NotificationPreferencesSchema,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.put("/notification-preferences")
@blueprint.arguments(DeviceHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(NotificationPreferencesRequestSchema, as_kwargs=True)
@blueprint.response(200, NotificationPreferencesSchema)
def replace_preferences(
    device_id: UUID, categories: dict[str, bool], push_token: str | None
) -> Values:
    """Replace the device's notification preferences"""
    save_preferences(device_id, categories, push_token)
    db.session.commit()
    return {"categories": categories}


@blueprint.delete("/notification-preferences")
@blueprint.arguments(DeviceHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(204)
def remove_preferences(device_id: UUID) -> None:
    """Delete the device's notification preferences"""
    delete_preferences(device_id)
    db.session.commit()


@blueprint.get("/notifications")
@blueprint.arguments(DeviceHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.arguments(NotificationFeedQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, NotificationFeedSchema)
def list_notifications(device_id: UUID, cursor: str) -> Values:
    """List the entries after cursor in the device's categories, oldest first"""
    return read_feed(device_id, int(cursor))
