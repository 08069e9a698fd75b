import pytest

from homerow.college_records.findings import MAX_LISTED_FINDINGS
from tests.factories.college_records import GRADE_LINE, HEADERS, create_csv
from tests.support.college_records import get_only_fault, parse_content, parse_valid_rows
from tests.support.servers import SERVER_DIRECTORY

CLEAN_TEXT = create_csv("grades", "0045678,CS101,Résumé,64.5,B,2025-04-03").decode()
SAVED_FORMS = {
    "excel_on_windows": CLEAN_TEXT.replace("\n", "\r\n")
    .replace("2025-04-03", "03/04/2025")
    .encode("cp1252"),
    "excel_utf_8": CLEAN_TEXT.encode("utf-8-sig"),
    "excel_unicode_text": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "libreoffice": create_csv("grades", '"0045678","CS101","Résumé",64.50%,"B",03/04/25'),
    "european_locale": CLEAN_TEXT.replace(",", ";")
    .replace("64.5", "64,5")
    .replace("2025-04-03", "03.04.2025")
    .encode(),
    "carriage_returns": CLEAN_TEXT.replace("\n", "\r").encode(),
    "no_final_newline": CLEAN_TEXT.rstrip().encode(),
    "title_and_empty_rows": f"Results; autumn; 'final'\n\n{CLEAN_TEXT},,,,,\n\n".encode(),
    "repeated_header": f"{CLEAN_TEXT}{HEADERS['grades']}\n".encode(),
    "student_id_as_formula": CLEAN_TEXT.replace("0045678", '="0045678"').encode(),
    "synonyms_in_another_order": (
        "Tutor,RELEASE_DATE, Mark (%) ,Letter grade,Assignment,Unit code,Student No.\n"
        "Nowak,2025-04-03, 64.5 ,B,Résumé,cs101,0045678\n"
    ).encode(),
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_file_gives_the_same_rows_as_a_clean_one(form):
    expected_rows = parse_valid_rows("grades", CLEAN_TEXT.encode())

    assert parse_valid_rows("grades", SAVED_FORMS[form]) == expected_rows


@pytest.mark.parametrize("kind", HEADERS)
def test_sample_export_is_valid(kind):
    path = SERVER_DIRECTORY.parent / "dev" / "college-exports" / f"{kind}.csv"

    assert parse_valid_rows(kind, path.read_bytes())


@pytest.mark.parametrize("name", ["Siân Rees", "Zoë O’Neill"])
def test_windows_1252_name_in_a_small_file_keeps_its_accent(name):
    text = create_csv("students", f"1234567,s1@college.example,{name},1").decode()

    (student,) = parse_valid_rows("students", text.encode("cp1252"))

    assert student.display_name == name


@pytest.mark.parametrize(
    ("content", "expected_fault"),
    [
        (b"", "The file is empty."),
        (create_csv("grades"), "no rows below its header"),
        (create_csv("progress"), "no column for: Assessment, Score, Grade, Released."),
        (b"\xd0\xcf\x11\xe0\x81\x8d\x00", "Save it again as CSV UTF-8 or XLSX."),
        (b"Score," + create_csv("grades", f"70,{GRADE_LINE}"), "Two columns could be Score"),
        (create_csv("grades", GRADE_LINE).replace(b"Released", b"Date"), "no column for: Released"),
        (create_csv("grades", GRADE_LINE, '1234567,CS101,"Exam'), "Row 3: A quotation mark"),
        (create_csv("grades", "1234567,CS101,Exam,6"), "6 columns, but this row has 4"),
        (create_csv("grades", "1234567,CS101,Exam,64,5,,"), "6 columns, but this row has 7"),
    ],
)
def test_malformed_file_is_refused_with_its_cause(content, expected_fault):
    assert expected_fault in get_only_fault("grades", content)


@pytest.mark.parametrize(
    ("kind", "line", "removed_length"),
    [
        ("grades", "1234567,CS101,Exam,64,B,15/01/2027", 2),
        ("grades", "1234567,CS101,Exam,64,B,2027-01-15 09:00", 6),
        ("grades", GRADE_LINE, 14),
        ("progress", "1234567,CS101,Passed,20", 1),
    ],
)
def test_file_that_stops_inside_its_last_row_is_refused(kind, line, removed_length):
    content = create_csv(kind, line) + line[:-removed_length].encode()

    assert get_only_fault(kind, content).startswith("Row 3: The file seems incomplete")


def test_final_zero_without_a_newline_is_complete():
    content = create_csv("progress", "1234567,CS101,Passed,20") + b"0045678,CS101,Failed,0"

    assert len(parse_valid_rows("progress", content)) == 2


def test_documented_heading_takes_precedence_over_a_synonym():
    (grade,) = parse_valid_rows("grades", b"Mark," + create_csv("grades", f"32,{GRADE_LINE}"))

    assert grade.score == 64


def test_file_over_20_megabytes_is_refused():
    content = create_csv("grades", GRADE_LINE).ljust(20 * 1024 * 1024 + 1)

    assert get_only_fault("grades", content) == "The file is larger than 20 MB."


def test_file_over_200000_rows_is_refused():
    content = create_csv("progress", *["1234567,CS101,Passed,20"] * 200_001)

    assert get_only_fault("progress", content) == "The file has more than 200,000 rows."


def test_report_counts_every_fault_and_lists_the_first():
    _, report = parse_content("progress", create_csv("progress", *["1,CS101,Passed,20"] * 500))

    assert (report.faults.count, len(report.faults.items)) == (500, MAX_LISTED_FINDINGS)
