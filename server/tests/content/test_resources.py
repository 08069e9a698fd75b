from uuid import UUID

import pytest

from tests.factories.content import ModuleFactory
from tests.support.responses import get_item_values

BODY = {"title": "Exam paper", "type": "past_paper", "url": "https://college.example/exam.pdf"}


def test_created_resource_is_listed_for_guests(client, staff_headers):
    body = BODY | {"moduleId": str(ModuleFactory().id)}

    resource_id = client.post("/admin/resources", json=body, headers=staff_headers).json["id"]

    assert client.get("/resources").json == {"items": [body | {"id": resource_id}]}


def test_list_is_ordered_by_title_ignoring_case(client, staff_headers):
    for title in ["C", "b", "A"]:
        client.post("/admin/resources", json=BODY | {"title": title}, headers=staff_headers)

    assert get_item_values(client.get("/resources"), "title") == ["A", "b", "C"]


def test_deleting_a_module_keeps_its_resources(client, staff_headers):
    module_id = str(ModuleFactory().id)
    client.post("/admin/resources", json=BODY | {"moduleId": module_id}, headers=staff_headers)

    client.delete(f"/admin/modules/{module_id}", headers=staff_headers)

    assert get_item_values(client.get("/resources"), "moduleId") == [None]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("type", "video"), ("url", "javascript:alert(1)"), ("moduleId", str(UUID(int=1)))],
)
def test_invalid_field_is_named(client, staff_headers, field_name, value):
    body = BODY | {field_name: value}

    response = client.post("/admin/resources", json=body, headers=staff_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
