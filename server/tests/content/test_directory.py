import pytest

from tests.support.responses import get_item_values

CLUB = {"name": "Robotics Club", "description": "Build a robot.", "meetingInfo": "Mondays"}
CONTACT = {
    "name": "Siân Lloyd",
    "role": "Lecturer",
    "email": "s.lloyd@college.example",
    "officeHours": "Wednesday 10:00–12:00",
}
FAQ = {"question": "Do I need to sign in?", "answer": "No."}


@pytest.mark.parametrize(
    ("path", "body"), [("/clubs", CLUB), ("/staff", CONTACT), ("/faqs", FAQ | {"position": 3})]
)
def test_created_record_is_listed_for_guests(client, staff_headers, path, body):
    record_id = client.post(f"/admin{path}", json=body, headers=staff_headers).json["id"]

    assert client.get(path).json == {"items": [body | {"id": record_id}]}


@pytest.mark.parametrize(("path", "body"), [("/clubs", CLUB), ("/staff", CONTACT)])
def test_list_is_ordered_by_name_ignoring_case(client, staff_headers, path, body):
    for name in ["C", "b", "A"]:
        client.post(f"/admin{path}", json=body | {"name": name}, headers=staff_headers)

    assert get_item_values(client.get(path), "name") == ["A", "b", "C"]


@pytest.mark.parametrize("email", ["s.lloyd", "s.lloyd@college.example?subject=Hello"])
def test_invalid_contact_email_is_a_field_error(client, staff_headers, email):
    response = client.post("/admin/staff", json=CONTACT | {"email": email}, headers=staff_headers)

    assert list(response.json["fieldErrors"]) == ["email"]


def test_faqs_are_ordered_by_position(client, staff_headers):
    for position in [2, 10, 1]:
        client.post("/admin/faqs", json=FAQ | {"position": position}, headers=staff_headers)

    assert get_item_values(client.get("/faqs"), "position") == [1, 2, 10]


def test_new_faq_without_a_position_is_last(client, staff_headers):
    client.post("/admin/faqs", json=FAQ | {"position": 7}, headers=staff_headers)

    assert client.post("/admin/faqs", json=FAQ, headers=staff_headers).json["position"] == 8


def test_replacement_without_a_position_keeps_it(client, staff_headers):
    faq = client.post("/admin/faqs", json=FAQ | {"position": 0}, headers=staff_headers).json

    response = client.put(f"/admin/faqs/{faq['id']}", json=FAQ, headers=staff_headers)

    assert response.json["position"] == 0
