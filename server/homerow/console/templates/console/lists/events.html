{% extends "console/list.html" %}
{% block subtitle %}Each event has its own check-in code.{% endblock %}
{% block empty_text %}Add an event to put it in the calendar and get its QR code.{% endblock %}

{% block row %}
  {% set has_ended = record.end_at < get_current_time() %}
  {% call editable_row(
    record, ui.date_tile(record.start_at, "neutral" if has_ended else "teal"), record.title,
    [record.venue, record.start_at | day_and_time, has_ended and "ended"],
  ) %}
    {{ parts.check_in_badge(record) }}
    <a class="link" href="{{ url_for('console_check-ins.index_view', event_id=record.id) }}">Check-ins</a>
    <a class="link" href="{{ url_for('.show_display', id=record.id) }}">Show QR code</a>
  {% endcall %}
{% endblock %}
