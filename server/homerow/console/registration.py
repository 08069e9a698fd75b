"""Assembly of the staff console: its menu, request guard and response headers."""

from uuid import uuid4

from flask import Blueprint, Flask, Response, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import Admin
from flask_wtf import CSRFProtect

from homerow.accounts.access import find_request_user, get_staff_user
from homerow.college_records.admin_routes import raise_upload_limit
from homerow.console import sign_in
from homerow.console.formats import TEMPLATE_FILTERS
from homerow.console.views import attendance, content, curriculum, directory, voice
from homerow.console.views.access import StaffAccessView
from homerow.console.views.events import EventView
from homerow.console.views.imports import ImportView
from homerow.console.views.overview import OverviewView
from homerow.console.views.tickets import TicketView
from homerow.core.clock import get_current_time
from homerow.core.sessions import CONSOLE_PATH, is_console_request

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; "
    "object-src 'none'"
)

csrf = CSRFProtect()
assets = Blueprint(
    "console",
    __name__,
    url_prefix=CONSOLE_PATH,
    static_folder="static",
    template_folder="templates",
)


def guard_request() -> ResponseReturnValue | None:
    """Require staff access for all but sign-in and assets, and a CSRF token for every write."""
    if not is_console_request(request):
        return None
    if request.blueprint not in {assets.name, sign_in.blueprint.name}:
        if request.method == "GET" and find_request_user() is None:
            return redirect(url_for("sign_in.request_code", next=request.full_path.rstrip("?")))
        get_staff_user()
    if request.endpoint == "console_imports.upload_file":
        # The CSRF check parses the body, so the limit is raised first.
        raise_upload_limit()
    csrf.protect()
    return None


def set_security_policy(response: Response) -> Response:
    if is_console_request(request):
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def create_admin() -> Admin:
    admin = Admin(index_view=OverviewView("Overview", slug="overview", url=CONSOLE_PATH))
    admin.add_views(
        content.NewsView("News", slug="news"),
        EventView("Events", slug="events"),
        content.DeadlineView("Deadlines", slug="deadlines"),
        attendance.ClassAttendanceView("Classes", "Attendance", slug="attendance"),
        attendance.CheckInView("Event check-ins", "Attendance", slug="check-ins"),
        TicketView("Tickets", slug="tickets"),
        voice.PollView("Polls", "Student voice", slug="polls"),
        voice.FeedbackView("Feedback", "Student voice", slug="feedback"),
        voice.OutcomeView("You said, we did", "Student voice", slug="outcomes"),
        content.TaskView("Tasks", slug="tasks"),
        curriculum.ModuleView("Modules", "Curriculum", slug="modules"),
        curriculum.CourseView("Courses", "Curriculum", slug="courses"),
        curriculum.LearningResourceView("Resources", "Curriculum", slug="resources"),
        directory.ContactView("Contacts", "Directory", slug="contacts"),
        directory.ClubView("Clubs", "Directory", slug="clubs"),
        directory.FaqView("Help", "Directory", slug="help"),
        ImportView("College records", slug="imports"),
        StaffAccessView("Staff access", slug="access"),
    )
    return admin


def register_console(app: Flask) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="homerow_console",
        WTF_CSRF_CHECK_DEFAULT=False,
        # A CSRF token lasts as long as its session, so that a form left open can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
        # The Referer comparison refuses every write behind a proxy that rewrites Host.
        WTF_CSRF_SSL_STRICT=False,
    )
    csrf.init_app(app)
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.add_template_global(get_current_time)
    app.add_template_global(get_staff_user)
    app.add_template_global(uuid4)
    app.register_blueprint(assets)
    app.register_blueprint(sign_in.blueprint)
    create_admin().init_app(app)
    app.before_request(guard_request)
    app.after_request(set_security_policy)
