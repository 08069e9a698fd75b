import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize("body", ["[" * 100_000, "1" * 5_000], ids=["nesting", "integer"])
def test_json_past_a_parser_limit_returns_422(client, body):
    response = client.post("/feedback", data=body, content_type="application/json")

    assert get_error(response) == (422, "request_malformed")


def test_authorization_header_that_is_not_ascii_returns_401(client):
    assert client.get("/me", headers={"Authorization": "Basic \xe9"}).status_code == 401
