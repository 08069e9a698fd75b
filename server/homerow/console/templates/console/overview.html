{% extends "console/page.html" %}

{% macro statistic(count, label, leading, url) %}
  <a class="card statistic" href="{{ url }}">{{ leading }}<span><b>{{ count | number }}</b> <span class="muted">{{ label }}</span></span></a>
{% endmacro %}

{% macro section_heading(title, link_label, url) %}
  <div class="section-heading"><h2>{{ title }}</h2><a class="link" href="{{ url }}">{{ link_label }}</a></div>
{% endmacro %}

{% block subtitle %}{{ get_current_time() | college_time("%A %-d %B") }}{% endblock %}
{% block actions %}{{ ui.button_link("Post news", url_for("console_news.create_view"), "plus") }}{% endblock %}

{% block content %}
  <div class="statistics">
    {{ statistic(open_ticket_count, "Tickets to answer", ui.tile("life-buoy", "warning"), url_for("console_tickets.index_view", status="open")) }}
    {{ statistic(attendance_count, "Marked present today", ui.tile("user-check", "success"), url_for("console_attendance.index_view", from_date=today, to_date=today)) }}
    {{ statistic(unread_feedback_count, "New feedback", ui.tile("message-square", "violet"), url_for("console_feedback.index_view")) }}
  </div>

  {% for run in failed_imports %}
    {{ ui.banner(kind_labels[run.kind] ~ " couldn't be imported " ~ run.started_at | day_and_time, "danger", url_for("console_imports.show_report", id=run.id)) }}
  {% else %}
    {% if is_sync_stale %}
      {{ ui.banner("Grades were last synced " ~ grades_synced_at | age ~ " ago, so students see a warning", "warning", url_for("console_imports.index_view")) }}
    {% elif grades_synced_at %}
      {{ ui.banner("Grades synced " ~ grades_synced_at | day_and_time, "success", url_for("console_imports.index_view")) }}
    {% else %}
      {{ ui.banner("No grades have been imported yet", "primary", url_for("console_imports.upload_file"), "Import records") }}
    {% endif %}
  {% endfor %}

  <section>
    {{ section_heading("Events today", "All events", url_for("console_events.index_view")) }}
    <ul class="card rows">
      {% for event, check_in_count in events %}
        {% call ui.row(
          ui.date_tile(event.start_at, "teal"), event.title,
          [event.start_at | college_time, event.venue, check_in_count | number ~ " checked in"],
          url_for("console_events.edit_view", id=event.id),
        ) %}
          {{ parts.check_in_badge(event) }}
          <a class="link" href="{{ url_for('console_events.show_display', id=event.id) }}">Show QR code</a>
        {% endcall %}
      {% else %}
        {{ ui.row(ui.tile("calendar-days", "teal"), "Nothing on today", ["On the day of an event, its QR code is here."]) }}
      {% endfor %}
    </ul>
  </section>

  <section>
    {{ section_heading("Waiting for a reply", "All tickets", url_for("console_tickets.index_view")) }}
    <ul class="card rows">
      {% for ticket in tickets %}
        {% set url = url_for("console_tickets.answer_ticket", id=ticket.id) %}
        {% call ui.row(ui.tile("life-buoy"), ticket.subject, ["Waiting " ~ ticket.last_message_at | age], url) %}
          <a class="link" href="{{ url }}">Reply</a>
        {% endcall %}
      {% else %}
        {{ ui.row(ui.tile("circle-check", "success"), "All caught up", ["No student is waiting for a reply."]) }}
      {% endfor %}
    </ul>
  </section>

  <section>
    {{ section_heading("Open polls", "All polls", url_for("console_polls.index_view")) }}
    <ul class="{{ 'cards' if polls else 'card rows' }}">
      {% for poll, results in polls %}
        {{ parts.poll_card(poll, results) }}
      {% else %}
        {{ ui.row(ui.tile("vote", "violet"), "No poll is open", ["Ask students a question under Student voice."]) }}
      {% endfor %}
    </ul>
  </section>
{% endblock %}
