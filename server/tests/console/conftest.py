import pytest

from tests.factories.accounts import UserFactory
from tests.support.console import ConsoleClient


@pytest.fixture
def staff_user():
    return UserFactory(is_staff=True)


@pytest.fixture
def console(client, staff_user):
    return ConsoleClient(client, staff_user)


@pytest.fixture
def guest_console(app):
    return ConsoleClient(app.test_client())
