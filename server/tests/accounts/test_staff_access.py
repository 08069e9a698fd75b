import json
import re
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory, create_headers
from tests.support.servers import SERVER_DIRECTORY

OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
STAFF_OPERATIONS = [
    (method, path)
    for path, operations in OPENAPI_PATHS.items()
    for method in operations
    if path.startswith("/admin") and method != "parameters"
]


@pytest.mark.parametrize(("method", "path"), STAFF_OPERATIONS)
@pytest.mark.parametrize(("caller", "expected_status"), [("guest", 401), ("student", 403)])
def test_staff_route_refuses_other_callers(request, client, method, path, caller, expected_status):
    url = re.sub(r"\{\w+\}", str(uuid4()), path.replace("{kind}", "grades"))
    headers = request.getfixturevalue(f"{caller}_headers")

    assert client.open(url, method=method, headers=headers).status_code == expected_status


def run_staff_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["staff", *arguments])


def test_add_command_grants_access(app, client):
    user = UserFactory()

    run_staff_command(app, "add", user.email.upper())

    assert client.get("/admin/events", headers=create_headers(user)).status_code == 200


def test_add_command_revokes_student_tokens(app, client, student, student_headers):
    run_staff_command(app, "add", student.email)

    assert client.get("/me", headers=student_headers).status_code == 401


def test_add_command_names_the_required_domain(app):
    result = run_staff_command(app, "add", "lecturer@other.example")

    assert (result.exit_code, result.output) == (1, "Error: email must end with @college.example\n")


def test_remove_command_revokes_access(app, client):
    user = UserFactory(is_staff=True)

    run_staff_command(app, "remove", user.email)

    assert client.get("/admin/events", headers=create_headers(user)).status_code == 403
