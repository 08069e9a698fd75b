{% extends "console/list.html" %}
{% block subtitle %}The classes that students mark attendance for.{% endblock %}
{% block empty_text %}Add a course, and students can mark their attendance for it.{% endblock %}

{% block row %}
  {% call editable_row(record, ui.tile("graduation-cap", "neutral" if record.archived else "teal"), record.title, [record.code]) %}
    {% if record.archived %}{{ ui.badge("Archived", "neutral") }}{% endif %}
  {% endcall %}
{% endblock %}
