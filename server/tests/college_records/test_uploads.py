import pytest

from tests.factories.accounts import StudentFactory, UserFactory, create_headers
from tests.factories.college_records import (
    create_csv,
    create_grades_csv,
    create_grades_workbook,
    save_workbook,
)
from tests.factories.content import ModuleFactory
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time

pytestmark = pytest.mark.usefixtures("student", "module")


def test_zero_is_a_score_while_blank_and_absent_are_skipped(upload_export, get_grades):
    lines = (f"1234567,CS101,Exam,{score},,2025-01-15" for score in ["0", "", "ABS"])

    report = upload_export("grades", create_csv("grades", *lines)).json

    assert get_item_values(get_grades(), "score") == [0]
    assert [skipped_row["row"] for skipped_row in report["skippedRows"]] == [3, 4]


@pytest.mark.parametrize(
    ("cells", "expected_status"),
    [
        ("ABS,,2099-01-01", "in_progress"),
        (",Fail,", "in_progress"),
        ("ABS,,2025-01-15", "failed"),
        (",,", "failed"),
    ],
)
def test_unreleased_result_without_a_score_hides_the_module_status(
    client, student_headers, upload_export, cells, expected_status
):
    upload_export("grades", create_csv("grades", f"1234567,CS101,Exam,{cells}"))
    upload_export("progress", create_csv("progress", "1234567,CS101,Failed,0"))

    response = client.get("/me/progress", headers=student_headers)

    assert get_item_values(response, "status") == [expected_status]


def test_result_without_a_score_is_not_listed_after_release(
    upload_export, get_grades, time_machine
):
    line = f"1234567,CS101,Exam,ABS,,{get_offset_time(hours=1).isoformat()}"
    upload_export("grades", create_csv("grades", line, "1234567,CS101,Essay,64,B,2025-01-15"))

    time_machine.move_to(get_offset_time(hours=2))

    assert get_item_values(get_grades(), "assessment") == ["Essay"]


def test_imported_grades_without_a_past_release_are_hidden(upload_export, get_grades):
    content = create_csv("grades", "1234567,CS101,A,64,B,", "1234567,CS101,B,64,B,2099-01-01")

    report = upload_export("grades", content).json

    assert (report["addedCount"], get_grades().json["items"]) == (2, [])


def test_workbook_text_is_stored_as_written(upload_export, get_grades):
    workbook = create_grades_workbook()
    workbook.active["C2"] = assessment = 'Zoë\'s "SQL", \\N; <b>50%</b>'

    upload_export("grades", save_workbook(workbook))

    assert get_item_values(get_grades(), "assessment") == [assessment]


def test_sync_time_is_the_upload_time(upload_export, get_grades, stored_grades):
    report = upload_export("grades", create_grades_csv(5)).json

    assert get_grades().json["syncedAt"] == report["startedAt"]


def test_dry_run_counts_each_kind_of_difference(upload_export):
    upload_export("grades", create_grades_csv(4))
    content = create_grades_csv(7).replace(b"Test 0,64", b"Test 0,65").replace(b"1,64", b"1,ABS")

    report = upload_export("grades", content, dryRun=True).json

    names = ["added", "changed", "removed", "unchanged", "skipped"]
    assert [report[f"{name}Count"] for name in names] == [3, 1, 1, 2, 1]
    assert report["needsConfirmation"]


def test_dry_run_changes_nothing(upload_export, get_grades, stored_grades):
    expected_body = get_grades().json

    report = upload_export("grades", create_grades_csv(5), dryRun=True).json

    assert (report["outcome"], get_grades().json) == ("previewed", expected_body)


def test_misspelt_dry_run_parameter_is_refused(upload_export):
    response = upload_export("grades", create_grades_csv(5), dry_run=True)

    assert get_error(response) == (422, "validation_failed")


def test_shortened_student_id_refuses_the_whole_file(upload_export, get_grades, stored_grades):
    expected_body = get_grades().json

    response = upload_export("grades", create_grades_csv(5) + b"45678,CS101,Exam,64,B,\n")

    (fault,) = response.json["fieldErrors"]["file"]
    assert get_error(response) == (422, "import_file_invalid")
    assert fault.startswith("Row 7, Student ID: '45678' has fewer than 7 digits. A spreadsheet")
    assert get_grades().json == expected_body


@pytest.mark.parametrize(
    "content",
    [
        save_workbook(create_grades_workbook(), {"</sheetData>": ""}),
        create_csv("grades", "1234567,CS101,Ex\0am,64,B,"),
    ],
    ids=["malformed_xml", "nul_character"],
)
def test_corrupt_file_returns_422(upload_export, content):
    assert get_error(upload_export("grades", content)) == (422, "import_file_invalid")


def test_removing_a_fifth_needs_no_confirmation(upload_export, get_grades, stored_grades):
    upload_export("grades", create_grades_csv(4))

    assert get_item_values(get_grades(), "score") == [64] * 4


def test_removing_over_a_fifth_is_refused(upload_export, get_grades, stored_grades):
    expected_body = get_grades().json

    response = upload_export("grades", create_grades_csv(3))

    assert get_error(response) == (422, "import_removals_unconfirmed")
    assert get_grades().json == expected_body


def test_confirmed_removals_are_applied(upload_export, get_grades, stored_grades):
    upload_export("grades", create_grades_csv(3), confirmRemovals=True)

    assert get_item_values(get_grades(), "score") == [64] * 3


def test_student_list_links_an_account_whatever_the_emails_case(client, upload_export):
    headers = create_headers(UserFactory(email="s1@college.example"))
    content = create_csv("students", "0045678,S1@College.Example,Siân Rees,Year 2")

    upload_export("students", content, confirmRemovals=True)

    account = client.get("/me", headers=headers).json
    assert (account["studentId"], account["programmeYear"]) == ("0045678", 2)


def test_corrected_student_list_moves_grades_to_their_owner(
    upload_export, get_grades, student, stored_grades
):
    owner = StudentFactory()
    lines = [f"1234567,{owner.email},Owner,1", f"{owner.student_id},{student.email},Other,1"]

    report = upload_export("students", create_csv("students", *lines)).json

    assert (report["changedCount"], get_grades().json["items"]) == (2, [])


def test_module_failed_and_then_passed_counts_once(client, student_headers, upload_export):
    lines = [f"1234567,{module.code},Passed,20" for module in ModuleFactory.create_batch(2)]
    lines += ["1234567,CS101,Failed,0", "1234567,CS101,Passed,20"]

    upload_export("progress", create_csv("progress", *lines))

    first_year = client.get("/me/progress", headers=student_headers).json["years"][0]
    assert (first_year["creditsEarned"], first_year["percent"]) == (60, 50)


def test_import_log_lists_each_outcome_newest_first(client, staff_headers, upload_export):
    upload_export("grades", create_grades_csv(1))
    upload_export("grades", b"")

    response = client.get("/admin/imports", headers=staff_headers)

    assert get_item_values(response, "outcome") == ["rejected", "applied"]


def test_student_cannot_import(client, student_headers):
    response = client.post("/admin/imports/grades", headers=student_headers)

    assert get_error(response) == (403, "staff_required")
