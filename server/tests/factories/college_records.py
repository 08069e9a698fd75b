"""Builders of export files."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

HEADERS = {
    "students": "Student ID,Email,Name,Year",
    "grades": "Student ID,Module,Assessment,Score,Grade,Released",
    "progress": "Student ID,Module,Status,Credits earned",
}
GRADE_LINE = "1234567,CS101,Exam,64,B,2025-01-15"


def create_csv(kind, *lines):
    return "".join(f"{line}\n" for line in [HEADERS[kind], *lines]).encode()


def create_grades_csv(row_count, score=64):
    lines = (f"1234567,CS101,Test {index},{score},B,2025-01-15" for index in range(row_count))
    return create_csv("grades", *lines)


def create_grades_workbook():
    """Return a workbook with GRADE_LINE in A2:F2."""
    workbook = Workbook()
    workbook.active.append(HEADERS["grades"].split(","))
    workbook.active.append(GRADE_LINE.split(","))
    return workbook


def save_workbook(workbook, xml_replacements=None):
    """Return the XLSX content. xml_replacements produces markup that openpyxl does not write."""
    original, edited = BytesIO(), BytesIO()
    workbook.save(original)
    with ZipFile(original) as source, ZipFile(edited, "w", ZIP_DEFLATED) as destination:
        for name in source.namelist():
            xml = source.read(name).decode()
            for old, new in (xml_replacements or {}).items():
                xml = xml.replace(old, new)
            destination.writestr(name, xml)
    return edited.getvalue()
