"""Schemathesis generates valid and invalid requests from openapi.json, and each role sends them.

For a longer run, set CONTRACT_EXAMPLE_COUNT (examples per operation) and CONTRACT_SEED.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from sqlalchemy import select

from dev.logins import STAFF_EMAIL, STUDENT_EMAIL
from homerow.accounts.models import User
from homerow.extensions import db
from tests.contract.known_values import build_known_values
from tests.factories.accounts import create_headers
from tests.support.servers import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "8"))
RANDOM_SEED = int(os.environ.get("CONTRACT_SEED", "1"))
CONFIG = {
    "generation": {"with-security-parameters": False},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}
SCHEMA = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def draw_case(draw, operation, known_values):
    """Draw a case, and replace three in four of the values that known_values names."""
    case = draw(st.one_of(map(operation.as_strategy, GenerationMode)))
    for values in (case.path_parameters, case.query, case.body):
        for name in values if isinstance(values, dict) else []:
            if known_values.get(name) and draw(st.integers(0, 3)) < 3:
                values[name] = draw(st.sampled_from(known_values[name]))
    return case


@pytest.fixture
def send_case(app, client, seeded_database):
    users_by_email = {user.email: user for user in db.session.scalars(select(User))}

    def call_and_validate(case, email):
        """Use a new token and empty counters, so that earlier cases cause no 401 or 429."""
        for limiter in app.extensions["rate_limiters"]:
            limiter.storage.reset()
        headers = create_headers(users_by_email[email] if email else None)
        # The case has its own X-Device-Id, which may be invalid or absent.
        del headers["X-Device-Id"]
        # The test client does not decompress responses.
        headers["Accept-Encoding"] = "identity"
        return case.call_and_validate(app=app, session=client, headers=headers)

    return call_and_validate


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_match_the_openapi_file(operation, seed_rows, send_case):
    known_values = build_known_values(operation.path, seed_rows)

    @seed(RANDOM_SEED)
    # Cases change the database, so shrinking could not reproduce a failure.
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.data())
    def check_case(data):
        case = draw_case(data.draw, operation, known_values)
        send_case(case, email=None)
        for email in (STUDENT_EMAIL, STAFF_EMAIL):
            assert send_case(case, email).status_code != 401

    check_case()
