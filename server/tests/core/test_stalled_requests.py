"""A phone can lose its connection after it has sent a request's headers, and before the body."""

from io import BytesIO

import pytest

from homerow.extensions import db


class MonitoredBody(BytesIO):
    """Records how many database connections are checked out at each read."""

    def __init__(self, content):
        super().__init__(content)
        self.connection_counts = set()

    def readinto(self, buffer):
        self.connection_counts.add(db.engine.pool.checkedout())
        return super().readinto(buffer)


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/checkins", "application/json"),
        ("/tickets", "application/json"),
        ("/attachments", "multipart/form-data; boundary=x"),
        ("/admin/imports/grades", "multipart/form-data; boundary=x"),
    ],
)
def test_body_is_read_without_a_database_connection(client, staff_headers, path, content_type):
    body = MonitoredBody(b"{}")

    client.post(path, input_stream=body, content_type=content_type, headers=staff_headers)

    assert body.connection_counts == {0}
