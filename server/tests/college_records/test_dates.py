from datetime import datetime

import pytest

from homerow.college_records.dates import parse_release_time
from homerow.college_records.findings import InvalidCellError
from tests.support.college_records import TIME_ZONE


@pytest.mark.parametrize(
    ("text", "date_order", "expected_time"),
    [
        ("2027-02-03", "DMY", "2027-02-03T00:00Z"),
        ("2027/2/3", "DMY", "2027-02-03T00:00Z"),
        ("20270203", "DMY", "2027-02-03T00:00Z"),
        ("03/02/2027", "DMY", "2027-02-03T00:00Z"),
        ("03/02/2027", "MDY", "2027-03-02T00:00Z"),
        ("15/02/2027", None, "2027-02-15T00:00Z"),
        ("03-Feb-27", "MDY", "2027-02-03T00:00Z"),
        ("Wednesday, 3rd February 2027 at 2pm", None, "2027-02-03T14:00Z"),
        ("Feb 3, 2027 2:30 PM", "DMY", "2027-02-03T14:30Z"),
        ("2027-07-01", None, "2027-06-30T23:00Z"),
        ("2027-07-01T09:00:00Z", None, "2027-07-01T09:00Z"),
        ("2027-07-01 09:00:00+05:30", None, "2027-07-01T03:30Z"),
        ("2027-03-28 01:30", None, "2027-03-28T01:30Z"),
        ("2027-10-31 01:30", None, "2027-10-31T01:30Z"),
    ],
)
def test_release_time_is_converted_to_utc(text, date_order, expected_time):
    assert parse_release_time(text, TIME_ZONE, date_order) == datetime.fromisoformat(expected_time)


@pytest.mark.parametrize(
    "text",
    [
        "15 January",
        "15 Jan 09:00",
        "15/01",
        "January 2027",
        "2027-01",
        "2027-01-1",
        "09:00",
        "Friday",
        "Yes",
        "31/02/2027",
        "45-Jan-27",
        "2027-01-15 09:00 EST",
        "2027-01-15 09:00 GMT+1",
    ],
)
def test_incomplete_or_invalid_date_is_refused(text):
    with pytest.raises(InvalidCellError, match="not a complete date"):
        parse_release_time(text, TIME_ZONE, "DMY")


@pytest.mark.parametrize(
    ("text", "date_order", "expected_message"),
    [
        ("03/04/2027", None, "set COLLEGE_DATE_ORDER"),
        ("04/13/2027", "DMY", "COLLEGE_DATE_ORDER of DMY"),
        ("13/04/2027", "MDY", "COLLEGE_DATE_ORDER of MDY"),
        ("46374", "DMY", "Format the column as a date"),
        ("1970-01-01", "DMY", "not a real release date"),
    ],
)
def test_date_that_could_be_misread_is_refused(text, date_order, expected_message):
    with pytest.raises(InvalidCellError, match=expected_message):
        parse_release_time(text, TIME_ZONE, date_order)
