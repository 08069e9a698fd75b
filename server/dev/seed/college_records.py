import csv
from collections.abc import Iterator, Sequence
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory
from typing import Any
from unicodedata import normalize

from dev.logins import STUDENT_EMAIL, STUDENT_ID
from dev.seed.times import get_relative_time
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportSource
from homerow.college_records.operations import describe_failure, import_file

PASS_SCORE = 40
LETTERS_BY_MIN_SCORE = {70: "A", 60: "B", 50: "C", PASS_SCORE: "D", 0: "F"}
FIRST_STUDENT_ID = 1234501
# fmt: off
NAMES_BY_YEAR = {
    1: [
        "Siân Pritchard", "Zoë Hartley", "Mohammed Rahman", "Olivia Bennett", "Kacper Zieliński",
        "Priya Nair", "Callum O'Neill", "Fatima Hussain", "Ethan Clarke", "Mei Lin",
        "Tyrese Campbell", "Isla Mackenzie", "Yusuf Demir", "Chloe Whitaker", "Andrei Popescu",
        "Hannah Levy", "Kofi Mensah", "Megan Foster", "Arjun Sandhu", "Lucía Moreno",
        "Jake Thornton", "Hodan Warsame", "Reece Gallagher", "Anika Sharma", "Oscar Lindqvist",
        "Niamh Doyle", "Daniel Adeyemi", "Ruby Atkinson", "Minh Tran", "Freya Holloway",
    ],
    2: [
        "Aisha Begum", "Lewis Cartwright", "Inês Carvalho", "Harvey Stokes", "Zainab Malik",
        "Tomasz Wójcik", "Grace Osei", "Finlay Robertson", "Leila Haddad", "Connor Walsh",
        "Simran Gill", "Marcus Reid", "Elena Petrova", "Bilal Akhtar", "Jasmine Wong",
        "Rhys Morgan", "Abigail Turner", "Emeka Nwosu", "Sofia Romano", "Dylan Pearce",
        "Maryam Yusuf", "George Whitfield", "Hana Sato", "Jordan Blake", "Amélie Laurent",
        "Nikhil Joshi", "Erin Kavanagh", "Samuel Tesfaye", "Poppy Sinclair", "Omar Farouk",
    ],
}
# fmt: on
COMPLETED_MODULES_BY_YEAR = {
    1: ["CS101", "CS102", "CS103"],
    2: ["CS101", "CS102", "CS103", "CS104", "CS105", "CS106", "CS201", "CS202"],
}
CURRENT_MODULES_BY_YEAR = {1: ["CS104", "CS105"], 2: ["CS203", "CS204"]}
# The release day of each assessment, relative to today, for those who take the module this year.
ASSESSMENTS_BY_MODULE = {
    "CS101": {"Practical test": -64, "Final project": -22},
    "CS102": {"Lab report": -50, "Written exam": -23},
    "CS103": {"Written exam": -24},
    "CS104": {"SQL class test": -1},
    "CS105": {"Subnetting test": 14},
    "CS106": {"Portfolio website": 150},
    "CS201": {"Sprint review": -57, "Team project": -22},
    "CS202": {"Written exam": -23},
    "CS203": {"Threat model": -2},
    "CS204": {"Prototype": 10},
}
TEST_STUDENT_SCORES = {
    "CS101": [66.5, 81],
    "CS102": [69, 58],
    "CS103": [63],
    "CS104": [74],
    "CS105": [71],
}

Row = dict[str, Any]


def list_students() -> list[Row]:
    students = [
        {"Student ID": STUDENT_ID, "Email": STUDENT_EMAIL, "Name": "Amara Okafor", "Year": 1}
    ]
    names = [(name, year) for year, names in NAMES_BY_YEAR.items() for name in names]
    for student_id, (name, year) in enumerate(names, FIRST_STUDENT_ID):
        surname = "".join(filter(str.isalpha, normalize("NFD", name.split()[-1])))
        email = f"{name[0]}.{surname}@college.example".lower()
        students.append({"Student ID": str(student_id), "Email": email, "Name": name, "Year": year})
    return students


def list_scores(student_id: str, module_code: str) -> Sequence[float]:
    if student_id == STUDENT_ID:
        return TEST_STUDENT_SCORES[module_code]
    random = Random(student_id + module_code)
    return [round(random.triangular(28, 94)) for _ in ASSESSMENTS_BY_MODULE[module_code]]


def generate_grades(student_id: str, year: int, module_code: str) -> Iterator[Row]:
    elapsed_years = year - int(module_code[2])
    assessments = ASSESSMENTS_BY_MODULE[module_code].items()
    scores = list_scores(student_id, module_code)
    for (assessment, day_offset), score in zip(assessments, scores, strict=True):
        yield {
            "Student ID": student_id,
            "Module": module_code,
            "Assessment": assessment,
            "Score": score,
            "Grade": next(
                letter for min_score, letter in LETTERS_BY_MIN_SCORE.items() if score >= min_score
            ),
            "Released": get_relative_time(day_offset - 365 * elapsed_years, 9).isoformat(),
        }


def get_progress(student_id: str, year: int, module_code: str) -> Row:
    if module_code in CURRENT_MODULES_BY_YEAR[year]:
        status = "In progress"
    else:
        status = "Passed" if min(list_scores(student_id, module_code)) >= PASS_SCORE else "Failed"
    return {
        "Student ID": student_id,
        "Module": module_code,
        "Status": status,
        "Credits earned": 20 if status == "Passed" else 0,
    }


def import_rows(kind: ImportKind, rows: list[Row]) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory, f"{kind}.csv")
        with path.open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, list(rows[0]))
            writer.writeheader()
            writer.writerows(rows)
        run = import_file(kind, path, ImportSource.COMMAND)
    if reasons := describe_failure(run):
        raise RuntimeError(f"Seed import of kind={kind} failed: {reasons}")


def seed_college_records() -> None:
    students = list_students()
    grades, progress = [], []
    for student in students:
        student_id, year = student["Student ID"], student["Year"]
        for module_code in COMPLETED_MODULES_BY_YEAR[year] + CURRENT_MODULES_BY_YEAR[year]:
            grades.extend(generate_grades(student_id, year, module_code))
            progress.append(get_progress(student_id, year, module_code))
    import_rows(ImportKind.STUDENTS, students)
    import_rows(ImportKind.GRADES, grades)
    import_rows(ImportKind.PROGRESS, progress)
