from uuid import uuid4

from tests.factories.content import DeadlineFactory, ModuleFactory
from tests.support.responses import get_item_values
from tests.support.times import get_offset_time


def test_list_has_upcoming_deadlines_soonest_first(client):
    DeadlineFactory(title="later", due_at=get_offset_time(days=5))
    DeadlineFactory(title="past", due_at=get_offset_time(minutes=-1))
    DeadlineFactory(title="sooner", due_at=get_offset_time(days=1))

    assert get_item_values(client.get("/deadlines"), "title") == ["sooner", "later"]


def test_unknown_module_is_a_field_error(client, staff_headers):
    body = {"title": "Report", "dueAt": "2027-01-15T23:59:00Z", "moduleId": str(uuid4())}

    response = client.post("/admin/deadlines", json=body, headers=staff_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["moduleId"])


def test_deadline_remains_after_its_module_is_deleted(client, staff_headers):
    deadline = DeadlineFactory(module_id=ModuleFactory().id)

    client.delete(f"/admin/modules/{deadline.module_id}", headers=staff_headers)

    assert client.get(f"/deadlines/{deadline.id}").json["moduleId"] is None
