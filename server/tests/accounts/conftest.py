import re

import pytest

from tests.factories.accounts import create_headers


class SignInClient:
    """Calls the two sign-in endpoints for one email."""

    email = "s1@college.example"

    def __init__(self, client, outbox):
        self.client = client
        self.outbox = outbox

    def request_code(self, email=email):
        return self.client.post("/auth/request-code", json={"email": email})

    def read_code(self):
        return re.search(r"\d{6}", self.outbox[-1].body).group()

    def verify_code(self, code=None, email=email, device_id=None):
        body = {"email": email, "code": code or self.read_code()}
        headers = create_headers(device_id=device_id)
        return self.client.post("/auth/verify", json=body, headers=headers)

    def verify_wrong_code(self):
        return self.verify_code(f"{(int(self.read_code()) + 1) % 1_000_000:06d}")


@pytest.fixture
def sign_in(client, outbox, time_machine):
    time_machine.move_to("2027-01-11T09:00:00+00:00", tick=False)
    return SignInClient(client, outbox)
