"""Faults under write load. A final status of 200 is a retry of a write that had committed."""

import psutil
import pytest

from tests.faults.conditions import wait_until
from tests.faults.load import CONNECTION_ERROR, count_stored_ids, run_write_load


def test_each_write_is_stored_once_when_a_web_worker_is_killed(live_server, postgres_cluster):
    with run_write_load(live_server) as load, postgres_cluster.block_commit_responses():
        (worker,) = psutil.Process(live_server.process.pid).children()
        worker.kill()
        wait_until(lambda: load.retried_errors, "a failed request")

    assert load.retried_errors == {CONNECTION_ERROR}
    assert load.get_final_statuses() == {200, 201}
    assert count_stored_ids() == load.count_submitted_ids()


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_each_write_is_stored_once_when_postgres_restarts(
    live_server, postgres_cluster, shutdown_mode
):
    with (
        run_write_load(live_server) as load,
        postgres_cluster.block_commit_responses(),
        postgres_cluster.simulate_outage(shutdown_mode),
    ):
        wait_until(lambda: load.retried_errors, "a failed request")

    assert load.retried_errors == {503}
    assert load.get_final_statuses() == {200, 201}
    assert count_stored_ids() == load.count_submitted_ids()


def test_no_write_fails_when_redis_restarts(live_server, redis_server):
    with run_write_load(live_server) as load, redis_server.simulate_outage():
        load.wait_for_responses()

    assert load.retried_errors == set()
    assert load.get_final_statuses() == {201}
    assert count_stored_ids() == load.count_submitted_ids()
