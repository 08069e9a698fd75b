"""Runs the export parser in the test process."""

from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID
from zoneinfo import ZoneInfo

from homerow.college_records.findings import describe_findings
from homerow.college_records.kinds import ImportKind
from homerow.college_records.parser import ParseRequest, parse_export
from homerow.core.clock import get_current_time

TIME_ZONE = ZoneInfo("Europe/London")


def parse_content(kind, content):
    with TemporaryDirectory() as directory:
        path = Path(directory, kind)
        path.write_bytes(content)
        request = ParseRequest(
            kind=ImportKind(kind),
            path=path,
            email_domain="college.example",
            current_time=get_current_time(),
            time_zone=TIME_ZONE,
            date_order="DMY",
            max_credits=120,
            student_ids={"1234567", "0045678"},
            module_ids_by_code={"CS101": UUID(int=101)},
        )
        return parse_export(request)


def parse_valid_rows(kind, content):
    rows, report = parse_content(kind, content)
    assert report.faults.items == [], report.faults.items
    return rows


def get_only_fault(kind, content):
    _, report = parse_content(kind, content)
    (description,) = describe_findings(report.faults.items, report.faults.count)
    return description
