import pytest

from tests.factories.tasks import build_task_edit


@pytest.fixture
def put_task(client, student_headers):
    return lambda task_id, **values: client.put(
        f"/me/tasks/{task_id}", json=build_task_edit(**values), headers=student_headers
    )


@pytest.fixture
def list_tasks(client, student_headers):
    return lambda headers=student_headers: client.get("/me/tasks", headers=headers).json["items"]
