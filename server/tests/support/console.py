"""A signed-in console client that submits forms as a browser does."""

import re
from functools import partial
from html import unescape
from html.parser import HTMLParser

from werkzeug.datastructures import MultiDict

from homerow.accounts.tokens import issue_token
from homerow.extensions import db


class FormParser(HTMLParser):
    """Collects the values that each form would submit, by the form's id."""

    def __init__(self):
        super().__init__()
        self.values_by_form_id = {}
        self.field_name = None
        self.is_in_textarea = False

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        self.field_name = attributes.get("name", self.field_name)
        self.is_in_textarea = tag == "textarea"
        is_unchecked = attributes.get("type") == "checkbox" and "checked" not in attributes
        if tag == "form":
            self.values = self.values_by_form_id.setdefault(attributes.get("id"), MultiDict())
        elif (tag == "input" and not is_unchecked) or "selected" in attributes:
            self.values.add(self.field_name, attributes.get("value", ""))

    def handle_data(self, text):
        if self.is_in_textarea:
            self.values.add(self.field_name, "\r\n".join(text.splitlines()[1:]))
            self.is_in_textarea = False


def get_form_values(response, form_id="record-form"):
    parser = FormParser()
    parser.feed(response.text)
    return parser.values_by_form_id[form_id]


def get_page_text(response):
    return unescape(response.text)


def get_link_path(response, label):
    return unescape(re.search(f'href="/console/([^"]+)">.*{label}</a>', response.text)[1])


class ConsoleClient:
    def __init__(self, client, user=None):
        self.client = client
        self.csrf_token = get_form_values(self.get("sign-in"), None)["csrf_token"]
        if user:
            token = issue_token(user)
            db.session.commit()
            with client.session_transaction("/console/") as session:
                session["token"] = token

    def get(self, path):
        return self.client.get(f"/console/{path}")

    def post(self, path, **values):
        form_values = {"csrf_token": self.csrf_token} | values
        return self.client.post(f"/console/{path}", data=form_values, follow_redirects=True)

    def open_form(self, path):
        """Return a function that posts the form's rendered values, overridden by its arguments."""
        return partial(self.post, path, **get_form_values(self.get(path)).to_dict(flat=False))

    def submit_form(self, path, **changes):
        return self.open_form(path)(**changes)

    def edit_record(self, slug, record, **changes):
        return self.submit_form(f"{slug}/edit/?id={record.id}", **changes)
