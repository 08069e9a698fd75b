from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from homerow.announcements.models import Category
from homerow.extensions import db
from homerow.notifications.feed import get_latest_position
from homerow.notifications.models import NotificationPreferences, Subscription


def save_preferences(device_id: UUID, categories: dict[str, bool], push_token: str | None) -> None:
    """Replace the device's preferences. A category that stays on keeps its start_position."""
    # The upsert locks the device's row, which serialises concurrent requests.
    db.session.execute(
        insert(NotificationPreferences)
        .values(device_id=device_id, push_token=push_token)
        .on_conflict_do_update(index_elements=["device_id"], set_={"push_token": push_token})
    )
    enabled_categories = [category for category in Category if categories[category]]
    db.session.execute(
        delete(Subscription).where(
            Subscription.device_id == device_id, Subscription.category.not_in(enabled_categories)
        )
    )
    if enabled_categories:
        shared_values = {"device_id": device_id, "start_position": get_latest_position()}
        rows = [{**shared_values, "category": category} for category in enabled_categories]
        db.session.execute(insert(Subscription).values(rows).on_conflict_do_nothing())


def delete_preferences(device_id: UUID) -> None:
    db.session.execute(delete(NotificationPreferences).filter_by(device_id=device_id))
