from dev.logins import STAFF_EMAIL
from homerow.directory.models import Club, Faq, StaffContact
from homerow.extensions import db

# name, meeting information, description
CLUBS = [
    (
        "Code Club",
        "Tuesdays 16:30–18:00, Lab 1",
        "Bring a side project or pick a puzzle from the board. Year 2 students are on hand when you get stuck, and beginners are always welcome.",
    ),
    (
        "Cyber Security Society",
        "Thursdays 17:00–19:00, Lab 4",
        "We practise capture-the-flag challenges together and enter two competitions a year. The first half hour is for newcomers.",
    ),
    (
        "Game Makers",
        "Wednesdays 15:00–17:00, room B14",
        "Make a small game each month and play everyone else's. We run the department's game jam, and we need artists and musicians too.",
    ),
    (
        "Robotics Club",
        "Mondays 16:30–18:30, the workshop",
        "Build and program robots that follow lines, solve mazes and sometimes wrestle. All the parts and tools are provided.",
    ),
    (
        "Women in Computing",
        "First Friday of the month 12:30, room C4",
        "Lunch, talks from people in the industry, and a mentoring scheme with our graduates. Allies are welcome at every talk.",
    ),
]

# name, role, email, office hours
CONTACTS = [
    (
        "Helen Brandt",
        "Head of Computer Studies",
        "h.brandt@college.example",
        "Tuesday 14:00–16:00, room C2",
    ),
    (
        "Imran Rahman",
        "Lecturer, databases",
        "i.rahman@college.example",
        "Monday and Thursday 12:00–13:00",
    ),
    ("Siân Lloyd", "Lecturer, networks", "s.lloyd@college.example", "Wednesday 10:00–12:00"),
    ("Tomasz Nowak", "Department administrator", STAFF_EMAIL, "Weekdays 09:00–16:30"),
    (
        "Vanessa Osei",
        "Student support tutor",
        "v.osei@college.example",
        "Tuesday and Friday 10:00–13:00, room C3",
    ),
    ("Wei Zhang", "Lab technician", "w.zhang@college.example", "Weekdays 08:30–15:00, Lab 1"),
]

# question, answer
FAQS = [
    (
        "Do I need to sign in?",
        "Only for your grades, progress, tasks and support tickets. Enter your college email and we'll send you a 6-digit code. There is no password.",
    ),
    (
        "Why hasn't my sign-in code arrived?",
        "Check your junk mail, and that you typed your college address correctly. You can ask for a new code after a minute. Only the newest one works, and it lasts 10 minutes.",
    ),
    (
        "Why can't I see a grade?",
        "Grades come from the college's records and appear on their release date. Grades shows when they were last synced. If one looks wrong, or your record isn't linked yet, open a support ticket.",
    ),
    (
        "How do I check in to an event?",
        "Open the event in Calendar, tap Check in and scan the QR code at the venue. If you can't use the camera, type the six-character code shown with it.",
    ),
    (
        "Can I mark attendance without a signal?",
        "Yes. Your phone saves it with the time and sends it when you're back online. It shows as Waiting until then. Open Homerow with a connection within 24 hours, or it expires.",
    ),
    (
        "How do I get reminders and notifications?",
        "Turn on the reminder beside any event or deadline in Calendar. For news, choose your categories in Settings; they're all off until you do. News can arrive late while the app is closed.",
    ),
    (
        "Is anonymous feedback really anonymous?",
        "Yes. We store the topic, your words and the day, and nothing about you or your phone. Your phone remembers what it sent, so it can tell you when your feedback leads to a change.",
    ),
    (
        "What does Delete my data remove?",
        "Your personal tasks, tickets, files and notification choices. Feedback you signed becomes anonymous, and you're signed out everywhere.\n\nYour college account, grades, progress, assigned tasks, attendance, check-ins and votes stay.",
    ),
]


def seed_directory() -> None:
    db.session.add_all(
        Club(name=name, meeting_info=meeting_info, description=description)
        for name, meeting_info, description in CLUBS
    )
    db.session.add_all(
        StaffContact(name=name, role=role, email=email, office_hours=office_hours)
        for name, role, email, office_hours in CONTACTS
    )
    db.session.add_all(
        Faq(question=question, answer=answer, position=position)
        for position, (question, answer) in enumerate(FAQS, start=1)
    )
