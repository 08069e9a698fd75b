{% extends "console/page.html" %}
{% set student = ticket.owner.student %}
{% set owner_name = student.display_name if student else ticket.owner.email %}

{% block title %}{{ ticket.subject }}{% endblock %}
{% block head %}<script type="module" src="{{ url_for('console.static', filename='scripts/live.js') }}"></script>{% endblock %}
{% block back %}{{ ui.back_link("Tickets", url_for(".index_view")) }}{% endblock %}
{% block heading %}<h1 class="detail-title">{{ ticket.subject }}</h1>{% endblock %}
{% block subtitle %}Opened {{ ticket.created_at | day_and_time }}{% endblock %}

{% block content %}
  <div id="live-failure" hidden>{{ ui.banner("New messages aren't arriving. Check the connection, or sign in again.", "warning") }}</div>
  <div class="columns">
    <div class="stack">
      <ol class="stack" id="messages" data-live>
        {% for message in ticket.messages %}
          <li class="card message {{ message.author }}">
            <p class="muted"><b>{{ owner_name if message.author == "student" else "Staff" }}</b> · {{ message.sent_at | day_and_time }}</p>
            <p class="prose">{{ message.body }}</p>
            {% for attachment in message.attachments %}
              <a class="link" href="{{ url_for('.download_attachment', id=attachment.id) }}" target="_blank">
                {{ ui.icon("paperclip") }}{{ attachment.filename }} ({{ attachment.size_bytes | filesizeformat }})
              </a>
            {% endfor %}
          </li>
        {% endfor %}
      </ol>
      <form method="post" class="card stack" novalidate data-draft="{{ 'unsaved' if form.errors }}">
        {{ forms.csrf_input() }}
        {{ forms.hidden_input("form_id", uuid4()) }}
        {{ forms.input(form.body) }}
        <div class="actions"><button class="button">Send reply</button></div>
      </form>
    </div>

    <aside class="card stack">
      <h2>Student</h2>
      <div>
        <h3>{{ owner_name }}</h3>
        {% if student %}
          <p class="muted">{{ student.student_id }} · Year {{ student.programme_year }}</p>
          <p class="muted">{{ ticket.owner.email }}</p>
        {% else %}
          <p class="muted">Not on the student list</p>
        {% endif %}
      </div>
      <div class="card-footer">
        <span id="ticket-status" data-live>{{ ui.badge(*parts.TICKET_STATUSES[ticket.status]) }}</span>
        {% if ticket.status != "closed" %}{{ forms.action("Close ticket", url_for(".close_ticket", id=ticket.id)) }}{% endif %}
      </div>
    </aside>
  </div>
{% endblock %}
