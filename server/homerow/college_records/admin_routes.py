from pathlib import Path
from tempfile import TemporaryDirectory

from flask import abort, request
from marshmallow import RAISE
from werkzeug.datastructures import FileStorage

from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportOutcome, ImportRun, ImportSource
from homerow.college_records.operations import describe_failure, import_file, list_import_runs
from homerow.college_records.schemas import ImportOptionsSchema, ImportRunSchema, ImportUploadSchema
from homerow.college_records.sheets import MAX_FILE_BYTES
from homerow.core.pagination import Page
from homerow.core.request_input import set_upload_limit
from homerow.core.schemas import CursorQuerySchema, create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.errors import ApiError

ERRORS_BY_OUTCOME = {
    ImportOutcome.REJECTED: ("import_file_invalid", "file has faults, so nothing was imported"),
    ImportOutcome.UNCONFIRMED: (
        "import_removals_unconfirmed",
        "Removing over a fifth of the stored rows requires confirmRemovals=true",
    ),
}

blueprint = create_staff_blueprint("imports")


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.method == "POST":
        set_upload_limit(MAX_FILE_BYTES)


@blueprint.post("/imports/<any(students, grades, progress):kind>")
# Unknown parameters are refused, so that a misspelt dryRun applies nothing.
@blueprint.arguments(ImportOptionsSchema, location="query", as_kwargs=True, unknown=RAISE)
@blueprint.arguments(ImportUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, ImportRunSchema)
def upload_export(kind: str, file: FileStorage, dry_run: bool, confirm_removals: bool) -> ImportRun:
    """Replace the records of one kind with a CSV or XLSX export"""
    with TemporaryDirectory() as directory:
        path = Path(directory, kind)
        file.save(path)
        if path.stat().st_size > MAX_FILE_BYTES:
            abort(413)
        run = import_file(
            ImportKind(kind),
            path,
            ImportSource.UPLOAD,
            filename=file.filename,
            dry_run=dry_run,
            confirm_removals=confirm_removals,
        )
    if error := ERRORS_BY_OUTCOME.get(run.outcome):
        raise ApiError(422, *error, field_errors={"file": describe_failure(run)})
    return run


@blueprint.get("/imports")
@blueprint.arguments(CursorQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(ImportRunSchema))
def get_import_log(cursor: str | None = None) -> Page:
    """List the import log, newest first"""
    return list_import_runs(cursor)
