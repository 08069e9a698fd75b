import os
import signal
from subprocess import CalledProcessError
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportRun, ImportSource
from homerow.college_records.operations import import_file
from homerow.college_records.sync import sync_export_directory
from homerow.errors import ApiError
from homerow.extensions import db
from tests.factories.college_records import create_csv, create_grades_csv
from tests.support.responses import get_item_values
from tests.support.servers import run_concurrently
from tests.support.times import get_offset_time

pytestmark = pytest.mark.usefixtures("stored_grades")

PROGRESS_CSV = create_csv("progress", "1234567,CS101,Passed,20")


@pytest.fixture
def write_export(app, tmp_path, monkeypatch):
    monkeypatch.setitem(app.config, "COLLEGE_EXPORT_DIRECTORY", str(tmp_path))

    def write_file(filename, content, age_seconds=120):
        modified_at = get_offset_time(seconds=-age_seconds).replace(microsecond=0)
        (tmp_path / filename).write_bytes(content)
        os.utime(tmp_path / filename, (modified_at.timestamp(), modified_at.timestamp()))
        return modified_at

    return write_file


def list_runs():
    statement = select(ImportRun.kind, ImportRun.outcome).order_by(ImportRun.started_at)
    return db.session.execute(statement).all()


def test_sync_does_nothing_without_an_export_directory():
    sync_export_directory()

    assert list_runs() == []


def test_exports_are_imported_in_dependency_order(write_export, student):
    write_export("progress.csv", PROGRESS_CSV, age_seconds=300)
    write_export("Grades.CSV", create_grades_csv(5), age_seconds=200)
    write_export("students.csv", create_csv("students", f"1234567,{student.email},Amara,1"))

    sync_export_directory()

    assert list_runs() == [("students", "applied"), ("grades", "applied"), ("progress", "applied")]


def test_sync_time_is_the_files_modification_time(write_export, get_grades):
    modified_at = write_export("grades.csv", create_grades_csv(5), age_seconds=90_000)

    sync_export_directory()

    assert get_grades().json["syncedAt"] == modified_at.isoformat()


def test_unchanged_file_is_read_once(write_export):
    write_export("grades.csv", create_grades_csv(5))

    sync_export_directory()
    sync_export_directory()

    assert list_runs() == [("grades", "applied")]


def test_concurrent_syncs_read_a_file_once(app, write_export):
    write_export("grades.csv", create_grades_csv(5))

    def run_sync():
        with app.app_context():
            sync_export_directory()

    run_concurrently(run_sync, 3)

    assert list_runs() == [("grades", "applied")]


def test_rewritten_file_is_read_again(write_export, get_grades):
    write_export("grades.csv", create_grades_csv(5), age_seconds=300)
    sync_export_directory()
    write_export("grades.csv", create_grades_csv(5, score=70))

    sync_export_directory()

    assert get_item_values(get_grades(), "score") == [70] * 5


def test_recently_modified_file_delays_itself_and_later_kinds(write_export):
    write_export("grades.csv", create_grades_csv(5), age_seconds=30)
    write_export("progress.csv", PROGRESS_CSV)

    sync_export_directory()

    assert list_runs() == []


def test_file_rewritten_during_its_import_is_refused(write_export, tmp_path):
    modified_at = write_export("grades.csv", create_grades_csv(5))
    write_export("grades.csv", create_grades_csv(4), age_seconds=0)

    run = import_file(
        ImportKind.GRADES, tmp_path / "grades.csv", ImportSource.SYNC, file_modified_at=modified_at
    )

    assert run.outcome == "rejected"


def test_file_with_another_name_is_ignored(write_export):
    write_export("grades-draft.csv", create_grades_csv(5))

    sync_export_directory()

    assert list_runs() == []


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [(b"", "The file is empty."), (create_grades_csv(1), "would remove 4 of the 5")],
    ids=["rejected", "unconfirmed"],
)
def test_failed_sync_mails_the_department_once(write_export, outbox, content, expected_reason):
    write_export("grades.csv", content)

    sync_export_directory()
    sync_export_directory()

    (message,) = outbox
    assert message.recipients == ["computing@college.example"]
    assert expected_reason in message.body


def test_failure_is_mailed_after_an_smtp_outage(app, write_export, outbox):
    write_export("grades.csv", b"")
    app.extensions["mailer"] = Mock(side_effect=ConnectionRefusedError)
    with pytest.raises(ApiError):
        sync_export_directory()
    app.extensions["mailer"] = outbox.append

    sync_export_directory()

    assert len(outbox) == 1


def test_missing_directory_is_logged_and_mailed_once(write_export, tmp_path, outbox):
    tmp_path.rmdir()

    sync_export_directory()
    sync_export_directory()

    assert (len(list_runs()), len(outbox)) == (1, 1)


def test_failed_sync_keeps_the_grades_and_their_sync_time(write_export, get_grades):
    expected_body = get_grades().json
    write_export("grades.csv", create_grades_csv(5)[:-15])

    sync_export_directory()

    assert get_grades().json == expected_body


def test_progress_is_not_imported_while_the_grades_export_is_refused(write_export):
    write_export("grades.csv", b"")
    write_export("progress.csv", PROGRESS_CSV)

    sync_export_directory()
    sync_export_directory()

    assert list_runs() == [("grades", "rejected")]


def test_progress_resumes_after_staff_upload_the_grades(write_export, upload_export):
    write_export("grades.csv", b"")
    write_export("progress.csv", PROGRESS_CSV)
    sync_export_directory()
    upload_export("grades", create_grades_csv(5))

    sync_export_directory()

    assert list_runs()[-1] == ("progress", "applied")


@pytest.mark.parametrize(
    "parser_error",
    [SystemExit, CalledProcessError(-signal.SIGTERM, ""), CalledProcessError(-signal.SIGINT, "")],
)
def test_interrupted_sync_is_retried(write_export, monkeypatch, parser_error):
    write_export("grades.csv", create_grades_csv(5))
    with monkeypatch.context() as patch:
        patch.setattr("subprocess.run", Mock(side_effect=parser_error))
        with pytest.raises((SystemExit, ApiError)):
            sync_export_directory()

    sync_export_directory()

    assert list_runs() == [("grades", "unfinished"), ("grades", "applied")]


def test_older_export_is_not_read_again_when_the_newer_is_removed(
    write_export, tmp_path, get_grades
):
    write_export("grades.csv", create_grades_csv(5, score=40), age_seconds=90_000)
    sync_export_directory()
    write_export("grades.xlsx", create_grades_csv(5, score=70))
    sync_export_directory()
    (tmp_path / "grades.xlsx").unlink()

    sync_export_directory()

    assert get_item_values(get_grades(), "score") == [70] * 5
