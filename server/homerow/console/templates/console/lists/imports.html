{% extends "console/list.html" %}
{% block subtitle %}The student list, grades and progress from the college's system.{% endblock %}
{% block empty_text %}Start with the student list, which links each student's sign-in to their record.{% endblock %}
{% block empty_title %}No imports yet{% endblock %}
{% block actions %}{{ ui.button_link("Import a file", url_for(".upload_file"), "upload") }}{% endblock %}

{% block row %}
  {% set label, tone = parts.IMPORT_OUTCOMES[record.outcome] %}
  {% call ui.row(ui.tile("refresh-cw" if record.source == "sync" else "upload", tone), admin_view.kind_labels[record.kind], [
    record.filename,
    record.started_at | day_and_time,
    record.source == "sync" and "automatic",
    record.fault_count and record.fault_count | quantity("problem"),
    record.outcome == "applied" and "{:,} added, {:,} changed, {:,} removed".format(record.added_count, record.changed_count, record.removed_count),
  ], url_for(".show_report", id=record.id)) %}
    {{ ui.badge(label, tone) }}
  {% endcall %}
{% endblock %}
