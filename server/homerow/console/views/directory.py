from homerow.console.fields import MultilineField
from homerow.console.views.base import ResourceView
from homerow.directory.admin_routes import CLUBS, CONTACTS, FAQS
from homerow.directory.models import Club, Faq, StaffContact


class ContactView(ResourceView):
    resource = CONTACTS
    icon = "users"
    noun = "contact"
    create_label = "Add contact"
    search_columns = [StaffContact.name, StaffContact.role]
    form_args = {"name": {}, "role": {}, "email": {}, "office_hours": {"label": "Office hours"}}


class ClubView(ResourceView):
    resource = CLUBS
    icon = "sparkles"
    noun = "club"
    create_label = "Add club"
    search_columns = [Club.name]
    form_args = {
        "name": {},
        "description": {"field_class": MultilineField},
        "meeting_info": {"label": "When and where it meets"},
    }


class FaqView(ResourceView):
    resource = FAQS
    icon = "circle-question-mark"
    noun = "question"
    create_label = "Add question"
    search_columns = [Faq.question, Faq.answer]
    form_args = {
        "question": {},
        "answer": {"field_class": MultilineField},
        "position": {"description": "Lower numbers come first. A new question goes last."},
    }
