{% extends "console/list.html" %}
{% block subtitle %}The staff that students can get in touch with.{% endblock %}
{% block empty_text %}Add the people students may need, with their office hours.{% endblock %}

{% block row %}
  {{ editable_row(record, ui.tile("user"), record.name, [record.role, record.email, record.office_hours]) }}
{% endblock %}
