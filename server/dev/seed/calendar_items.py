from datetime import datetime, timedelta

from sqlalchemy import select

from dev.seed.modules import get_module_id
from dev.seed.times import get_relative_time
from homerow.core.clock import get_current_time
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.events.operations import save_event
from homerow.extensions import db

# day offset, start hour, duration in minutes, title, venue, description
EVENTS = [
    (-6, 13, 60, "Welcome back briefing", "Lecture Theatre 1", "What's coming this term."),
    (
        3,
        17,
        90,
        "Intro to Git workshop",
        "Lab 4",
        "Commit, branch and merge with confidence. We start from nothing, and you leave with your coursework under version control.",
    ),
    (
        3,
        19,
        90,
        "Robotics club open night",
        "Makerspace",
        "Drive last year's competition robot and meet the team building the next one.",
    ),
    (
        8,
        13,
        60,
        "Guest talk: a year in cyber security",
        "Lecture Theatre 1",
        "A former student describes her first year in a security operations centre, with time for questions.",
    ),
    (
        12,
        16,
        240,
        "Game jam kick-off",
        "Labs 1 and 4",
        "Hear the theme, find a team and start building. Pizza arrives at six.",
    ),
    (
        19,
        12,
        120,
        "Year 2 project fair",
        "Main Hall",
        "Meet the employers behind this year's briefs before you rank your choices.",
    ),
]
# day offset, hour, module code, title, details
DEADLINES = [
    (
        1,
        16,
        "CS104",
        "Database design report",
        "Hand in one PDF of up to 2,000 words. Include your ER diagram, the normalised schema and five sample queries.\n\nThis is worth 40% of the module.",
    ),
    (
        4,
        12,
        "CS105",
        "Networking lab log",
        "Hand in your log for labs 1 to 5, with a packet capture for each.",
    ),
    (11, 16, "CS106", "Web portfolio plan", "Two pages: your audience, a site map and wireframes."),
    (15, 12, "CS203", "Threat model", "Use the case study from week 3."),
    (21, 17, None, "Year 2 project choices", "Rank your top three briefs."),
]


def add_event(
    title: str, venue: str, description: str, start_at: datetime, duration_minutes: int
) -> None:
    end_at = start_at + timedelta(minutes=duration_minutes)
    values = {"title": title, "venue": venue, "description": description}
    save_event(Event(), values | {"start_at": start_at, "end_at": end_at})


def seed_calendar_items() -> None:
    add_event(
        "Tech careers fair",
        "Main Hall",
        "Meet fourteen local employers hiring for placements and apprenticeships. Bring your CV for a ten-minute review at the careers desk.",
        start_at=get_current_time().replace(minute=0, second=0, microsecond=0),
        duration_minutes=180,
    )
    for day_offset, hour, duration_minutes, title, venue, description in EVENTS:
        add_event(title, venue, description, get_relative_time(day_offset, hour), duration_minutes)
    for day_offset, hour, module_code, title, details in DEADLINES:
        db.session.add(
            Deadline(
                title=title,
                details=details,
                due_at=get_relative_time(day_offset, hour),
                module_id=get_module_id(module_code) if module_code else None,
            )
        )
    add_change_notices()


def add_change_notices() -> None:
    deadline = db.session.scalars(select(Deadline).filter_by(title="Web portfolio plan")).one()
    deadline.moved_from, deadline.moved_at = get_relative_time(4, 16), get_relative_time(-4, 9)
    event = db.session.scalars(select(Event).filter_by(title="Intro to Git workshop")).one()
    event.venue_changed_from, event.venue_changed_at = "Lab 2", get_current_time()
