{% import "console/macros/ui.html" as ui %}

{% macro check_in_badge(event) %}
  {% if event.check_in_opens_at <= get_current_time() <= event.check_in_closes_at %}{{ ui.badge("Check-in open", "success") }}{% endif %}
{% endmacro %}

{% macro scheduled_badge(record) %}
  {% if record.published_at > get_current_time() %}{{ ui.badge("Scheduled", "warning") }}{% endif %}
{% endmacro %}

{% macro publication_time(record) -%}
  {{ "Publishes" if record.published_at > get_current_time() else "Published" }} {{ record.published_at | day_and_time }}
{%- endmacro %}

{% set TICKET_STATUSES = {
  "open": ("To answer", "warning"),
  "answered": ("Answered", "success"),
  "closed": ("Closed", "neutral"),
} %}

{% set IMPORT_OUTCOMES = {
  "applied": ("Imported", "success"),
  "previewed": ("Preview", "primary"),
  "rejected": ("Refused", "danger"),
  "unconfirmed": ("Needs confirming", "warning"),
  "unfinished": ("Not finished", "neutral"),
} %}

{% macro poll_card(poll, results) %}
  {% set now = get_current_time() %}
  {% set vote_count = results | sum("vote_count") %}
  <li class="card stack">
    <div>
      <h3>{{ poll.question }}</h3>
      <p class="muted">
        {{ vote_count | quantity("vote") }} ·
        {% if now < poll.opens_at %}opens {{ poll.opens_at | day_and_time }}
        {% else %}{{ "closes" if now < poll.closes_at else "closed" }} {{ poll.closes_at | day_and_time }}{% endif %}
      </p>
    </div>
    <div class="bars">
      {% for result in results %}
        <div class="bar">
          <progress value="{{ result.vote_count }}" max="{{ vote_count or 1 }}" aria-hidden="true"></progress>
          <span>{{ result.label }}</span>
          <span class="muted">{{ result.vote_count | number }}</span>
          <b>{{ (100 * result.vote_count / (vote_count or 1)) | round | int }}%</b>
        </div>
      {% endfor %}
    </div>
    <div class="card-footer">
      {% if now < poll.opens_at %}{{ ui.badge("Scheduled", "warning") }}
      {% elif now < poll.closes_at %}{{ ui.badge("Open", "success") }}
      {% else %}{{ ui.badge("Closed", "neutral") }}{% endif %}
      <a class="link" href="{{ url_for('console_polls.edit_view', id=poll.id) }}">Edit {{ poll.kind }}</a>
    </div>
  </li>
{% endmacro %}
