"""Runs the parser in a child process, because parsing would block a gevent worker.

It uses subprocess, since multiprocessing cannot start a child of a daemonic Celery worker.
The parser imports neither Flask nor SQLAlchemy, which would dominate the child's start-up time.
"""

import csv
import logging
import pickle
import signal
import subprocess
import sys
from collections.abc import Sequence
from io import StringIO
from pathlib import Path
from typing import NamedTuple

from homerow.college_records.parser import ParseReport, ParseRequest, parse_export

PARSER_TIMEOUT_SECONDS = 300
# A service manager or a terminal sends these signals to every process of the service.
SHUTDOWN_RETURN_CODES = {-signal.SIGTERM, -signal.SIGINT}
SERVER_DIRECTORY = Path(__file__).parents[2]

logger = logging.getLogger(__name__)


def run_parser_process(request: ParseRequest) -> tuple[bytes, ParseReport]:
    """Return the rows to store, as CSV for PostgreSQL's COPY, and the report."""
    try:
        process = subprocess.run(
            [sys.executable, "-m", __name__],
            cwd=SERVER_DIRECTORY,
            input=pickle.dumps(request),
            stdout=subprocess.PIPE,
            timeout=PARSER_TIMEOUT_SECONDS,
            check=True,
        )
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        if getattr(error, "returncode", None) in SHUTDOWN_RETURN_CODES:
            raise InterruptedError(f"A signal stopped the parser of {request.path}") from error
        logger.error("Parser process failed for path=%s: %s", request.path, error)
        report = ParseReport()
        report.faults.add_finding(
            "Reading stopped before the end of the file, which may be damaged. Export it again."
        )
        return b"", report
    return pickle.loads(process.stdout)


def serialize_rows(rows: Sequence[NamedTuple]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


def answer_parse_request() -> None:
    rows, report = parse_export(pickle.load(sys.stdin.buffer))
    pickle.dump((serialize_rows(rows), report), sys.stdout.buffer)


if __name__ == "__main__":
    answer_parse_request()
