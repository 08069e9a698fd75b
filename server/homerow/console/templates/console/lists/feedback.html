{% extends "console/list.html" %}
{% block subtitle %}Anonymous feedback shows its day only, in no particular order.{% endblock %}
{% block empty_text %}What students send from the app appears here.{% endblock %}
{% block empty_title %}No feedback yet{% endblock %}
{% block list_class %}cards{% endblock %}

{% block actions %}
  {% set unread_records = records | rejectattr("is_read") | list %}
  {% if records %}{{ ui.button_link("Export", url_for(".export_records"), "download", "secondary") }}{% endif %}
  {% if unread_records %}
    <form method="post" action="{{ url_for('.set_read_status', url=request.full_path) }}">
      {{ forms.csrf_input() }}
      {% for record in unread_records %}{{ forms.hidden_input("id", record.id) }}{% endfor %}
      <button class="button" name="status" value="read">Mark page as read</button>
    </form>
  {% endif %}
{% endblock %}

{% block row %}
  {% set next_status = "unread" if record.is_read else "read" %}
  <li class="card stack">
    <div class="row">
      {{ ui.tile("message-square", "neutral" if record.is_read else "violet") }}
      <div class="row-text">
        <h3>{{ record.topic }}</h3>
        <p class="muted">
          {% if record.anonymous %}Anonymous · {{ record.created_at | day }}
          {% else %}
            {% if record.user and record.user.student %}{{ record.user.student.display_name }} ·{% endif %}
            {{ record.user.email if record.user else "Not signed in" }} · {{ record.created_at | day_and_time }}
          {% endif %}
        </p>
      </div>
      {% if not record.is_read %}{{ ui.badge("New", "violet") }}{% endif %}
    </div>
    <p class="prose">{{ record.text }}</p>
    <div class="card-footer">
      <a class="link" href="{{ url_for('console_outcomes.create_view', feedback_ids=record.id) }}">Turn into an outcome</a>
      {{ forms.action("Mark as " ~ next_status, url_for(".set_read_status", url=request.full_path), [("id", record.id), ("status", next_status)]) }}
    </div>
  </li>
{% endblock %}
