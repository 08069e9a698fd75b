"""Values from the seeded data, which take a generated request past lookups and time windows."""

from dev.logins import STUDENT_EMAIL, STUDENT_ID
from homerow.core.clock import get_current_time
from tests.support.times import get_offset_time

TABLE_NAMES_BY_COLLECTION = {
    "/admin/attendance": "attendance_records",
    "/admin/checkins": "check_ins",
    "/admin/staff": "staff_contacts",
    "/admin/tasks": "task_assignments",
}


def list_path_ids(path, seed_rows):
    collection, id_parameter, _ = path.partition("/{id}")
    if not id_parameter:
        return []
    table_name = TABLE_NAMES_BY_COLLECTION.get(collection, collection.rpartition("/")[2])
    return list_ids(seed_rows[table_name])


def list_ids(rows):
    return [str(row["id"]) for row in rows]


def find_open_row(rows, opening_column, closing_column):
    now = get_current_time()
    return next(row for row in rows if row[opening_column] <= now < row[closing_column])


def build_known_values(path, seed_rows):
    """Return the acceptable values of the parameters and body fields of path, by name."""
    event = find_open_row(seed_rows["events"], "check_in_opens_at", "check_in_closes_at")
    poll = find_open_row(seed_rows["polls"], "opens_at", "closes_at")
    options = [row for row in seed_rows["poll_options"] if row["poll_id"] == poll["id"]]
    now = get_current_time().isoformat()
    future_time = get_offset_time(hours=1).isoformat()
    return {
        "id": list_ids([poll]) if path.endswith("/vote") else list_path_ids(path, seed_rows),
        "optionId": list_ids(options),
        "eventId": list_ids([event]),
        "checkInCode": [event["check_in_code"]],
        "courseId": list_ids(seed_rows["courses"]),
        "moduleId": list_ids(seed_rows["modules"]),
        "feedbackIds": [list_ids(seed_rows["feedback"])],
        "attachmentIds": [[], list_ids(seed_rows["attachments"])],
        "studentIds": [[STUDENT_ID]],
        "email": [STUDENT_EMAIL],
        "sessionDate": [get_offset_time(days=-1).date().isoformat()],
        **dict.fromkeys(
            ["recordedAt", "updatedAt", "publishedAt", "startAt", "opensAt", "checkInOpensAt"],
            (now,),
        ),
        **dict.fromkeys(["dueAt", "endAt", "closesAt", "checkInClosesAt"], (future_time,)),
    }
