import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress

from tests.support.servers import SERVER_DIRECTORY


@contextmanager
def run_celery(environment, command):
    """Yield the process of a Celery command, then kill it together with its child processes."""
    with subprocess.Popen(
        [sys.executable, "-m", "celery", "--app", "celery_app", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        process_group=0,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
