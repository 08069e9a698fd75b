"""A private PostgreSQL cluster and Redis server on loopback ports, which tests may stop."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path

import psycopg
import redis

from tests.faults.conditions import wait_for_blocked_backend, wait_until
from tests.support.servers import find_free_port


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://homerow@127.0.0.1:{self.port}/postgres"
        self.bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        # PostgreSQL refuses to run as root.
        self.system_user = "nobody" if os.geteuid() == 0 else None
        if self.system_user:
            shutil.chown(directory, self.system_user)
        self.run_program("initdb", "--username=homerow", "--auth=trust", "-EUTF8", "--no-sync")

    def run_program(self, name, *arguments):
        subprocess.run(
            [Path(self.bin_directory, name), f"--pgdata={self.directory}", *arguments],
            cwd=self.directory,
            env={"LC_ALL": "C"},
            user=self.system_user,
            check=True,
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories= -c fsync=off"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop(self, mode="immediate"):
        self.run_program("pg_ctl", "stop", f"--mode={mode}")

    @contextmanager
    def simulate_outage(self, mode="immediate"):
        self.stop(mode)
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def block_commit_responses(self):
        """Enter once a transaction has committed and its client is still waiting for the result."""
        self.set_synchronous_standby("absent_standby")
        try:
            wait_for_blocked_backend("SyncRep")
            yield
        finally:
            self.set_synchronous_standby("")

    def set_synchronous_standby(self, name):
        with psycopg.connect(self.url, autocommit=True) as connection:
            connection.execute(f"ALTER SYSTEM SET synchronous_standby_names = '{name}'")
            connection.execute("SELECT pg_reload_conf()")


class RedisServer:
    """Has no persistence, so a restart loses every key and queued task."""

    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self):
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(arguments, cwd=self.directory)
        wait_until(self.is_ready, "Redis to start")

    def stop(self):
        self.process.kill()
        self.process.wait()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def is_ready(self):
        with redis.from_url(self.url) as client:
            try:
                return client.ping()
            except redis.ConnectionError:
                return False

    def has_socket_subscriber(self):
        with redis.from_url(self.url) as client:
            return bool(client.pubsub_channels("homerow-*"))
