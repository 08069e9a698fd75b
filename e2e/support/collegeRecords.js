import { STUDENT_EMAIL } from "./api";

export const STUDENT_ID = "1234567";

const HEADERS_BY_KIND = {
  students: "Student ID,Email,Name,Year",
  grades: "Student ID,Module,Assessment,Score,Grade,Released",
  progress: "Student ID,Module,Status,Credits earned",
};

/** Uploads csvLines, under their header row, as the college's export of kind. */
export const importRecords = (staff, kind, csvLines) => {
  const form = new FormData();
  const csvText = [HEADERS_BY_KIND[kind], ...csvLines, ""].join("\n");
  form.append("file", new Blob([csvText]), `${kind}.csv`);
  return staff.post(`/admin/imports/${kind}`, form);
};

/** Imports a student list that links STUDENT_EMAIL to STUDENT_ID. */
export const importStudentList = (staff, otherCsvLines = []) =>
  importRecords(staff, "students", [
    `${STUDENT_ID},${STUDENT_EMAIL},Amara Okafor,1`,
    ...otherCsvLines,
  ]);

export const createModule = (staff, code, overrides) =>
  staff.post("/admin/modules", {
    code,
    title: `Module ${code}`,
    year: 1,
    term: 1,
    credits: 20,
    ...overrides,
  });
