{% extends "console/list.html" %}
{% block subtitle %}Hand-in dates in the students' calendar.{% endblock %}
{% block empty_text %}Add a deadline, and students can set a reminder for it.{% endblock %}

{% block row %}
  {% set is_past = record.due_at < get_current_time() %}
  {{ editable_row(
    record, ui.date_tile(record.due_at, "neutral" if is_past else "warning"), record.title,
    [("Was due " if is_past else "Due ") ~ record.due_at | day_and_time, record.module and record.module.title],
  ) }}
{% endblock %}
