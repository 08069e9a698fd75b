from homerow.announcements.models import Announcement
from homerow.announcements.operations import save_announcement
from homerow.announcements.schemas import AnnouncementSchema
from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint

ANNOUNCEMENTS = StaffResource(
    Announcement, AnnouncementSchema, [Announcement.published_at], save=save_announcement
)

blueprint = create_staff_blueprint("announcements")
add_resource_routes(blueprint, "/announcements", ANNOUNCEMENTS)
