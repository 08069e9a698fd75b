{% extends "console/list.html" %}

{% macro submission_row(record, session_title) %}
  {% set student_name = record.student.display_name if record.student else record.student_id %}
  {% call ui.row(ui.tile("user-check", "success" if record.verified else "primary" if record.added_by_staff else "warning"), student_name, [
    record.student_id if record.student else "Not on the student list",
    session_title,
    record.recorded_at | day if record.added_by_staff else record.recorded_at | day_and_time,
    record.received_late and "received " ~ record.received_at | day_and_time,
  ]) %}
    {% if record.received_late %}{{ ui.badge("Received late", "violet") }}{% endif %}
    {% if record.added_by_staff %}{{ ui.badge("Added by staff") }}
    {% elif not record.verified %}{{ ui.badge("Unverified", "warning") }}{% endif %}
    {{ forms.delete_action(record, "Delete this " ~ admin_view.noun ~ " for " ~ student_name ~ "?", request.full_path) }}
  {% endcall %}
{% endmacro %}

{% block filters %}
  {% if records or filters %}
    <form class="card filters" role="search" novalidate>
      {% for field in filter_form %}{{ forms.input(field, marks_optional=false) }}{% endfor %}
      <button class="button secondary">Filter</button>
    </form>
  {% endif %}
{% endblock %}
