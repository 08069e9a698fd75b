"""A fictional department in mid-term, dated relative to today."""

from dev.logins import STAFF_EMAIL
from dev.seed.announcements import seed_announcements
from dev.seed.attendance import seed_attendance
from dev.seed.calendar_items import seed_calendar_items
from dev.seed.college_records import seed_college_records
from dev.seed.directory import seed_directory
from dev.seed.modules import seed_modules
from dev.seed.resources import seed_resources
from dev.seed.tasks import seed_tasks
from dev.seed.tickets import seed_tickets
from dev.seed.voice import seed_voice
from homerow.accounts.operations import grant_staff_access
from homerow.extensions import db


def seed_database() -> None:
    seed_modules()
    seed_college_records()
    grant_staff_access(STAFF_EMAIL)
    seed_announcements()
    seed_calendar_items()
    seed_attendance()
    seed_resources()
    seed_tasks()
    seed_voice()
    seed_directory()
    seed_tickets()
    db.session.commit()
