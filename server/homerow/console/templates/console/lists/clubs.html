{% extends "console/list.html" %}
{% block subtitle %}Clubs and societies that students can join.{% endblock %}
{% block empty_text %}Add a club, with when and where it meets.{% endblock %}

{% block row %}
  {{ editable_row(record, ui.tile("sparkles", "violet"), record.name, [record.meeting_info]) }}
{% endblock %}
