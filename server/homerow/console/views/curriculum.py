from homerow.console.choices import NO_CHOICE, YEAR_CHOICES, list_module_choices
from homerow.console.fields import LinesField, MultilineField
from homerow.console.views.base import ResourceView
from homerow.courses.admin_routes import COURSES
from homerow.courses.models import Course
from homerow.modules.admin_routes import MODULES
from homerow.modules.models import Module
from homerow.resources.admin_routes import RESOURCES
from homerow.resources.models import Resource, ResourceType


class ModuleView(ResourceView):
    resource = MODULES
    icon = "layers"
    noun = "module"
    create_label = "Add module"
    search_columns = [Module.code, Module.title]
    form_args = {
        "code": {"description": "As it appears in the college's grade exports."},
        "title": {},
        "year": {"choices": NO_CHOICE | YEAR_CHOICES},
        "term": {"choices": NO_CHOICE | {"1": "Term 1", "2": "Term 2", "3": "Term 3"}},
        "credits": {},
        "description": {"field_class": MultilineField},
        "outcomes": {
            "label": "Learning outcomes",
            "field_class": LinesField,
            "description": "One on each line.",
        },
    }


class CourseView(ResourceView):
    resource = COURSES
    icon = "graduation-cap"
    noun = "course"
    create_label = "Add course"
    search_columns = [Course.code, Course.title]
    form_args = {
        "code": {},
        "title": {},
        "archived": {"description": "Students can no longer choose it. Its attendance is kept."},
    }


class LearningResourceView(ResourceView):
    TYPE_LABELS = {
        ResourceType.LINK.value: "Link",
        ResourceType.PAST_PAPER.value: "Past paper",
        ResourceType.MATERIAL.value: "Material",
    }

    resource = RESOURCES
    icon = "book-open"
    noun = "resource"
    create_label = "Add resource"
    search_columns = [Resource.title]
    joined_relationships = [Resource.module]
    form_args = {
        "title": {},
        "type": {"choices": NO_CHOICE | TYPE_LABELS},
        "module_id": {"label": "Module", "choices": list_module_choices},
        "url": {"label": "Web address"},
    }
