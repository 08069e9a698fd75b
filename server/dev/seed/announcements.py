from datetime import timedelta

from homerow.announcements.models import Announcement, Category
from homerow.core.clock import get_current_time
from homerow.extensions import db

# age in hours, category, title, body
ANNOUNCEMENTS = [
    (
        1,
        Category.URGENT,
        "Lab 2 is closed today",
        "Classes move to room B14 while the power is repaired. Bring a laptop if you have one.\n\nThe office has a few to lend, first come, first served. We expect Lab 2 to reopen tomorrow morning.",
    ),
    (
        26,
        Category.ACADEMIC,
        "Choose your Year 2 project",
        "Eighteen briefs from local employers are ready. Rank your top three by the end of the month.\n\nNot sure which suits you? Supervisors are happy to talk in their office hours.",
    ),
    (
        51,
        Category.EVENTS,
        "Game jam teams are forming",
        "Forty-eight hours, one theme, free pizza. No experience needed.\n\nCome alone or bring up to three friends. Artists, musicians and writers are as welcome as programmers.",
    ),
    (
        98,
        Category.DEADLINES,
        "Web portfolio deadline extended",
        "You have one more week for the portfolio plan, because it fell in the same week as two other hand-ins.",
    ),
    (
        140,
        Category.ACADEMIC,
        "Maths drop-in starts again",
        "Bring any question, however small, to room C4 on Wednesday lunchtimes. You don't need to book.",
    ),
    (
        200,
        Category.EXAMS,
        "Ask for exam adjustments now",
        "If you need extra time, a reader or a quieter room, tell the office at least four weeks before your first exam.",
    ),
    (
        270,
        Category.EVENTS,
        "Our team reached the cyber final",
        "Four Year 2 students came second of 31 teams in the regional heat. The national final is next term.",
    ),
    (
        390,
        Category.ACADEMIC,
        "Twenty more laptops to borrow",
        "Loans last two weeks and can be renewed once. Bring your student card to the office.",
    ),
    (
        530,
        Category.EXAMS,
        "Term 1 results are out",
        "Sign in and open Grades to see yours. Your tutor can talk you through the feedback and any resit.",
    ),
]


def seed_announcements() -> None:
    now = get_current_time()
    db.session.add(
        Announcement(
            title="Exam timetable is out",
            body="Exams run in the last week of term. Check your rooms and tell the office about any clash by Friday.\n\nArrive 15 minutes early and bring your student card. Phones and smart watches stay in your bag.",
            category=Category.EXAMS,
            published_at=now - timedelta(hours=2),
            pinned=True,
            attachment_url="https://college.example/computing/exam-timetable.pdf",
        )
    )
    db.session.add_all(
        Announcement(
            title=title, body=body, category=category, published_at=now - timedelta(hours=age_hours)
        )
        for age_hours, category, title, body in ANNOUNCEMENTS
    )
