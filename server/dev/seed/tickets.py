from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from werkzeug.datastructures import FileStorage

from dev.logins import STAFF_EMAIL, STUDENT_EMAIL
from homerow.accounts.operations import get_or_create_user
from homerow.attachments.operations import store_attachment
from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.tickets.models import Ticket, TicketStatus
from homerow.tickets.operations import store_message

# sender's email, age, body
Thread = list[tuple[str, timedelta, str]]

ANSWERED_THREAD: Thread = [
    (STUDENT_EMAIL, timedelta(minutes=49), "The PCs in Lab 4 say my account is locked."),
    (
        STAFF_EMAIL,
        timedelta(minutes=21),
        "Sorry about that. I’ve unlocked it, so please try again and tell me if it still fails.",
    ),
]
CLOSED_THREAD: Thread = [
    (STUDENT_EMAIL, timedelta(days=9, hours=4), "My student card doesn’t open the door to Lab 1."),
    (
        STAFF_EMAIL,
        timedelta(days=9, hours=2),
        "Lab access was missing from your card. It should work from tomorrow morning.",
    ),
    (STUDENT_EMAIL, timedelta(days=8), "That worked, thank you!"),
]
OPEN_THREADS: dict[str, Thread] = {
    "Extension for the database report": [
        (
            "s.pritchard@college.example",
            timedelta(days=2, hours=1),
            "I was off ill last week and have a doctor’s note. Could I have three more days for the CS104 report?",
        )
    ],
    "Exam clash with a hospital appointment": [
        (
            "r.dubois@college.example",
            timedelta(hours=5),
            "My Software Engineering exam is on the same morning as an appointment that I can’t move. Is there another sitting?",
        )
    ],
    "Laptop loan": [
        (
            "c.oneill@college.example",
            timedelta(minutes=20),
            "My laptop is away for repair. Can I borrow one for two weeks?",
        )
    ],
}
ERROR_TEXT = b"LAB4-PC12\nThis account is locked. Contact your administrator.\n"


def seed_tickets() -> None:
    answered_ticket = seed_ticket("Can’t sign in to the lab PCs", ANSWERED_THREAD)
    file = FileStorage(BytesIO(ERROR_TEXT), "error-message.txt")
    answered_ticket.messages[0].attachments.append(store_attachment(answered_ticket.owner, file))

    closed_ticket = seed_ticket("Card access to Lab 1", CLOSED_THREAD)
    save_record(closed_ticket, {"status": TicketStatus.CLOSED, "has_unread_reply": False})

    for subject, thread in OPEN_THREADS.items():
        seed_ticket(subject, thread)


def seed_ticket(subject: str, thread: Thread) -> Ticket:
    now = get_current_time()
    owner_email, ticket_age, _ = thread[0]
    ticket = save_record(
        Ticket(owner=get_or_create_user(owner_email), subject=subject),
        {"created_at": now - ticket_age, "last_message_at": now - ticket_age},
    )
    for email, age, body in thread:
        values = {"id": uuid4(), "body": body, "attachment_ids": []}
        store_message(get_or_create_user(email), ticket, values, sent_at=now - age)
    return ticket
