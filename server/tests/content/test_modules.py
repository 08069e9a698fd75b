from tests.factories.content import ModuleFactory
from tests.support.responses import get_error, get_item_values


def test_modules_are_ordered_by_year_and_term(client):
    ModuleFactory(code="A", year=2, term=1)
    ModuleFactory(code="B", year=1, term=2)
    ModuleFactory(code="C", year=1, term=1)

    assert get_item_values(client.get("/modules"), "code") == ["C", "B", "A"]


def test_duplicate_code_in_another_case_returns_409(client, staff_headers):
    ModuleFactory(code="CS101")
    body = {"code": "cs101", "title": "Programming", "year": 1, "term": 1, "credits": 20}

    response = client.post("/admin/modules", json=body, headers=staff_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (409, ["code"])


def test_fetched_record_is_valid_input_for_a_replacement(client, staff_headers):
    url = f"/admin/modules/{ModuleFactory().id}"
    body = client.get(url, headers=staff_headers).json | {"title": "Renamed"}

    assert client.put(url, json=body, headers=staff_headers).json == body


def test_deleted_record_is_not_found(client, staff_headers):
    url = f"/admin/modules/{ModuleFactory().id}"

    client.delete(url, headers=staff_headers)

    assert get_error(client.get(url, headers=staff_headers)) == (404, "not_found")
