{% extends "console/submission_list.html" %}
{% block subtitle %}Filter by an event to export its list.{% endblock %}
{% block empty_text %}Show an event's QR code, and students appear here as they scan it.{% endblock %}
{% block row %}{{ submission_row(record, record.event.title) }}{% endblock %}

{% block actions %}
  {% if records and filters.event_id %}
    {{ ui.button_link("Export", url_for(".export_records", id=filters.event_id, **filters), "download", "secondary") }}
  {% endif %}
  {{ super() }}
{% endblock %}
