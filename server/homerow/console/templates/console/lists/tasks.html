{% extends "console/list.html" %}
{% block subtitle %}Add a task to students' own lists.{% endblock %}
{% block empty_text %}Assign a task to a whole year or to chosen students, and see how many have done it.{% endblock %}

{% block row %}
  {% call ui.row(ui.tile("list-checks"), record.title, [
    "Year " ~ record.programme_year if record.programme_year else record.assigned_count | quantity("student"),
    record.due_at and "due " ~ record.due_at | day_and_time,
    record.notes,
  ]) %}
    {{ ui.badge(record.done_count ~ " of " ~ record.assigned_count ~ " done", "success" if record.done_count == record.assigned_count else "primary") }}
    {{ forms.delete_action(record, "Delete “" ~ record.title ~ "”?", request.full_path, warning="It disappears from every student's tasks.") }}
  {% endcall %}
{% endblock %}
