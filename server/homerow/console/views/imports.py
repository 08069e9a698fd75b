from uuid import UUID

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_form_data, validate_form_on_submit
from flask_wtf.file import FileField, FileRequired
from wtforms import Form, SelectField
from wtforms.validators import InputRequired

from homerow.college_records import previews
from homerow.college_records.findings import describe_findings
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportRun
from homerow.college_records.operations import list_import_runs
from homerow.console.choices import NO_CHOICE
from homerow.console.views.base import ListView
from homerow.core.pagination import Page
from homerow.core.records import get_record
from homerow.core.schemas import Values

KIND_LABELS = {
    ImportKind.STUDENTS.value: "Student list",
    ImportKind.GRADES.value: "Grades",
    ImportKind.PROGRESS.value: "Progress",
}


class UploadForm(Form):
    kind = SelectField(
        "Kind of records",
        [InputRequired("Choose what the file holds.")],
        choices=NO_CHOICE | KIND_LABELS,
        description="Import the student list first, then grades, then progress.",
    )
    file = FileField(
        "File",
        [FileRequired("Choose a file.")],
        description="CSV or XLSX, up to 20 MB. It replaces every record of its kind.",
    )


class ImportView(ListView):
    icon = "upload"
    kind_labels = KIND_LABELS

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        return list_import_runs(cursor)

    @expose("/new", methods=["GET", "POST"])
    def upload_file(self) -> ResponseReturnValue:
        form = UploadForm(get_form_data())
        if not validate_form_on_submit(form):
            return self.render("console/import_upload.html", form=form)
        run = previews.preview_upload(ImportKind(form.kind.data), form.file.data)
        return redirect(url_for(".show_report", id=run.id))

    @expose("/<uuid:id>")
    def show_report(self, id: UUID) -> str:
        run = get_record(ImportRun, id)
        return self.render(
            "console/import_report.html",
            run=run,
            is_confirmable=previews.get_preview_path(id).exists(),
            faults=describe_findings(run.faults, run.fault_count),
            skipped_rows=describe_findings(run.skipped_rows, run.skipped_count),
        )

    @expose("/<uuid:id>/confirm", methods=["POST"])
    def confirm_preview(self, id: UUID) -> ResponseReturnValue:
        run = previews.confirm_preview(
            get_record(ImportRun, id), confirm_removals="confirm_removals" in request.form
        )
        if run is None:
            flash("That preview has expired or was already used. Check the list below.", "warning")
            return redirect(url_for(".index_view"))
        return redirect(url_for(".show_report", id=run.id))

    @expose("/<uuid:id>/discard", methods=["POST"])
    def discard_preview(self, id: UUID) -> ResponseReturnValue:
        previews.discard_preview(id)
        flash("The file was discarded.", "success")
        return redirect(url_for(".index_view"))
