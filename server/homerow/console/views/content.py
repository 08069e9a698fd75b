"""News, deadlines and assigned tasks."""

from homerow.announcements.admin_routes import ANNOUNCEMENTS
from homerow.announcements.models import Announcement, Category
from homerow.console.choices import NO_CHOICE, YEAR_CHOICES, list_module_choices
from homerow.console.fields import MultilineField, StudentIdsField
from homerow.console.views.base import PublishedResourceView, ResourceView
from homerow.core.staff_api import StaffResource
from homerow.deadlines.admin_routes import DEADLINES
from homerow.deadlines.models import Deadline
from homerow.tasks.assignments import assign_task, delete_assignment
from homerow.tasks.models import TaskAssignment
from homerow.tasks.schemas import NewTaskAssignmentSchema


class NewsView(PublishedResourceView):
    resource = ANNOUNCEMENTS
    icon = "megaphone"
    noun = "post"
    create_label = "Post news"
    search_columns = [Announcement.title]
    form_args = {
        "title": {"label": "Headline"},
        "body": {"label": "Message", "field_class": MultilineField},
        "category": {
            "choices": NO_CHOICE | {category.value: category.title() for category in Category},
            "description": "Urgent news leads Home for 7 days.",
        },
        "published_at": PublishedResourceView.PUBLISHED_AT_ARGS,
        "attachment_url": {"label": "Link", "description": "A web page or a shared document."},
        "pinned": {"label": "Pin to the top of News"},
    }


class DeadlineView(ResourceView):
    resource = DEADLINES
    icon = "flag"
    noun = "deadline"
    create_label = "Add deadline"
    search_columns = [Deadline.title]
    joined_relationships = [Deadline.module]
    form_args = {
        "title": {},
        "module_id": {"label": "Module", "choices": list_module_choices},
        "due_at": {"label": "Due", "description": "Students are told if this changes."},
        "details": {"field_class": MultilineField},
    }


class TaskView(ResourceView):
    resource = StaffResource(
        TaskAssignment,
        NewTaskAssignmentSchema,
        [TaskAssignment.created_at],
        save=assign_task,
        delete=delete_assignment,
    )
    icon = "list-checks"
    noun = "task"
    create_label = "Assign task"
    can_edit = False
    search_columns = [TaskAssignment.title]
    form_args = {
        "title": {},
        "notes": {"field_class": MultilineField},
        "due_at": {"label": "Due"},
        "programme_year": {
            "label": "Whole year",
            "choices": {"": "Only the students below"} | YEAR_CHOICES,
        },
        "student_ids": {
            "label": "Student IDs",
            "field_class": StudentIdsField,
            "description": "Instead of a whole year. Paste a column, or separate them with commas.",
        },
    }
