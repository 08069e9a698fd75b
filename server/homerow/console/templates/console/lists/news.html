{% extends "console/list.html" %}
{% block subtitle %}Publish now, or schedule for later.{% endblock %}
{% block empty_text %}Your first post appears on every student's Home.{% endblock %}

{% block row %}
  {% set icon_name, tone = {
    "academic": ("book-open", "primary"),
    "events": ("calendar-days", "teal"),
    "exams": ("file-pen", "violet"),
    "deadlines": ("flag", "warning"),
    "urgent": ("triangle-alert", "danger"),
  }[record.category] %}
  {% call editable_row(record, ui.tile(icon_name, tone), record.title, [record.category | title, parts.publication_time(record)]) %}
    {{ parts.scheduled_badge(record) }}
    {% if record.pinned %}{{ ui.badge("Pinned") }}{% endif %}
  {% endcall %}
{% endblock %}
