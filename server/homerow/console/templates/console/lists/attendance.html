{% extends "console/submission_list.html" %}
{% block subtitle %}What students marked in class, newest first.{% endblock %}
{% block empty_text %}Add courses under Curriculum, and students can mark their attendance in the app.{% endblock %}
{% block row %}{{ submission_row(record, record.course.code ~ " " ~ record.course.title) }}{% endblock %}

{% block actions %}
  {% if records %}{{ ui.button_link("Export", url_for(".export_records", **filters), "download", "secondary") }}{% endif %}
  {{ super() }}
{% endblock %}
