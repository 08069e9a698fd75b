{% extends "console/list.html" %}
{% block subtitle %}Students see your reply in the app, and get an email.{% endblock %}
{% block empty_text %}When a student asks for help in the app, it appears here.{% endblock %}
{% block empty_title %}No tickets yet{% endblock %}

{% block filters %}
  <nav class="chips" aria-label="Status">
    <a href="{{ url_for('.index_view') }}" {% if not filters %}aria-current="page"{% endif %}>All</a>
    {% for status, (label, tone) in parts.TICKET_STATUSES.items() %}
      <a href="{{ url_for('.index_view', status=status) }}" {% if filters.status == status %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{% endblock %}

{% block row %}
  {% set label, tone = parts.TICKET_STATUSES[record.status] %}
  {% call ui.row(ui.tile("life-buoy", tone), record.subject, [
    record.owner.student.display_name if record.owner.student else record.owner.email,
    "waiting " ~ record.last_message_at | age if record.status == "open" else record.last_message_at | day_and_time,
  ], url_for(".answer_ticket", id=record.id)) %}
    {{ ui.badge(label, tone) }}
  {% endcall %}
{% endblock %}
