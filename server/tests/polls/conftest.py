import pytest

from tests.factories.voice import PollFactory


@pytest.fixture
def poll():
    """An open poll with the options Yes and No."""
    return PollFactory()
