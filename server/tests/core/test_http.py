import gzip

import pytest
import requests

from tests.factories.content import AnnouncementFactory
from tests.support.responses import get_error


def test_current_etag_returns_304(client):
    etag = client.get("/announcements").headers["ETag"]

    assert client.get("/announcements", headers={"If-None-Match": etag}).status_code == 304


def test_outdated_etag_returns_200(client):
    etag = client.get("/announcements").headers["ETag"]
    AnnouncementFactory()

    assert client.get("/announcements", headers={"If-None-Match": etag}).status_code == 200


def test_public_list_is_compressed_on_request(client):
    response = client.get("/announcements", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get("/announcements").data


@pytest.mark.parametrize(("path", "expected"), [("/events", "no-cache"), ("/me", "no-store")])
def test_cache_policy(client, student_headers, path, expected):
    assert client.get(path, headers=student_headers).headers["Cache-Control"] == expected


def test_api_has_no_cookie_session(client, student_headers):
    response = client.get("/me", headers=student_headers)

    assert "cookie" not in str(response.headers).lower()


def test_trailing_slash_does_not_redirect(client, student_headers):
    assert client.get("/me/", headers=student_headers).status_code == 200


def test_malformed_json_returns_422(client):
    response = client.post("/auth/verify", data="{", content_type="application/json")

    assert get_error(response) == (422, "request_malformed")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(262_144, 422), (262_145, 413)])
def test_chunked_body_is_limited_to_256_kb(live_server, byte_count, expected_status):
    response = requests.post(
        f"{live_server.url}/feedback",
        data=iter([b"{}".ljust(byte_count)]),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == expected_status


def test_body_over_256_kb_returns_413(client):
    body = " " * (256 * 1024 + 1)

    response = client.post("/auth/verify", data=body, content_type="application/json")

    assert get_error(response) == (413, "request_too_large")


def test_unknown_path_returns_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_health_returns_204(client):
    assert client.get("/health").status_code == 204


def test_config_contains_only_the_public_settings(client):
    assert client.get("/config").json == {
        "departmentName": "School of Computing",
        "departmentEmail": "computing@college.example",
        "departmentPhone": "020 7946 0142",
        "departmentOffice": "Room C1, Lovelace Building",
        "emailDomain": "college.example",
        "timeZone": "Europe/London",
    }
