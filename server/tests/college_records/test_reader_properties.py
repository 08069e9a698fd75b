import csv
from datetime import date, datetime, time
from io import StringIO

from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import Workbook

from homerow.college_records.dates import COMPLETE_DATE
from tests.factories.college_records import HEADERS, create_csv, save_workbook
from tests.support.college_records import TIME_ZONE, parse_content, parse_valid_rows

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=100)
GRADE_HEADINGS = HEADERS["grades"].split(",")
WORDS = [
    "Exam",
    "Siân",
    "Zoë",
    "Résumé",
    "O'Neill",
    "1,",
    "2;",
    '"Web"',
    "–",
    "Größe",
    "£5",
    "Éire",
]

grade_lists = st.lists(
    st.tuples(
        st.lists(st.sampled_from(WORDS), min_size=1, max_size=3).map(" ".join),
        st.integers(101, 10_000).map(lambda hundredths: hundredths / 100),
        st.dates(date(2020, 1, 1), date(2040, 1, 1)),
    ),
    min_size=2,
    max_size=6,
    unique=True,
)
date_formats = st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%d.%m.%y", "%d-%b-%y", "%B %d, %Y"])
csv_styles = st.fixed_dictionaries(
    {
        "headings": st.permutations(GRADE_HEADINGS),
        "decimal_separator": st.sampled_from(".,"),
        "date_format": date_formats,
        "delimiter": st.sampled_from(",;\t|"),
        "lineterminator": st.sampled_from(["\n", "\r\n", "\r"]),
        "quoting": st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    }
)


def write_grades(grades, date_format, headings=GRADE_HEADINGS, decimal_separator=".", **dialect):
    output = StringIO()
    writer = csv.DictWriter(output, headings, **dialect)
    writer.writeheader()
    for assessment, score, day in grades:
        score_text = str(score).replace(".", decimal_separator)
        cells = ["0045678", "CS101", assessment, score_text, "B", day.strftime(date_format)]
        writer.writerow(dict(zip(GRADE_HEADINGS, cells, strict=True)))
    return output.getvalue()


def get_expected_values(grades):
    return {
        (title, score, datetime.combine(day, time(), TIME_ZONE)) for title, score, day in grades
    }


def get_parsed_values(rows):
    return {(row.assessment, row.score, row.released_at) for row in rows}


@SEEDED
@given(grade_lists, csv_styles, st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]))
def test_csv_in_any_style_gives_the_written_grades(grades, style, encoding):
    rows = parse_valid_rows("grades", write_grades(grades, **style).encode(encoding))

    assert get_parsed_values(rows) == get_expected_values(grades)


@settings(SEEDED, max_examples=25)
@given(grade_lists)
def test_workbook_with_percent_cells_gives_the_written_grades(grades):
    workbook = Workbook()
    workbook.active.append(GRADE_HEADINGS)
    for row_number, (assessment, score, day) in enumerate(grades, 2):
        workbook.active.append(["0045678", "CS101", assessment, score / 100, "B", day])
        workbook.active[f"D{row_number}"].number_format = "0.00%"

    rows = parse_valid_rows("grades", save_workbook(workbook))

    assert get_parsed_values(rows) == get_expected_values(grades)


@SEEDED
@given(grade_lists, date_formats, st.integers(1, 30))
def test_truncated_csv_never_releases_an_altered_grade(grades, date_format, removed_length):
    rows, _ = parse_content("grades", write_grades(grades, date_format).encode()[:-removed_length])

    released_rows = [row for row in rows if row.released_at]
    assert get_parsed_values(released_rows) <= get_expected_values(grades)


@SEEDED
@given(st.sampled_from(list(HEADERS)), st.booleans(), st.binary() | st.text().map(str.encode))
def test_arbitrary_content_is_refused_with_a_fault(kind, has_header, content):
    _, report = parse_content(kind, create_csv(kind) + content if has_header else content)

    assert report.faults.count > 0


@SEEDED
@given(st.from_regex(COMPLETE_DATE, fullmatch=True))
def test_date_like_text_gives_a_grade_or_a_fault(text):
    rows, report = parse_content(
        "grades", create_csv("grades", f'1234567,CS101,Exam,64,B,"{text}"')
    )

    assert len(rows) + report.faults.count == 1
