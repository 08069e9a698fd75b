{% extends "console/document.html" %}
{% block title %}{{ event.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('console.static', filename='styles/venue.css') }}">
  <script type="module" src="{{ url_for('console.static', filename='scripts/live.js') }}"></script>
  <script type="module" src="{{ url_for('console.static', filename='scripts/venue.js') }}"></script>
{% endblock %}

{% block body %}
{% set now = get_current_time() %}
<body class="venue">
  <header>
    {{ ui.brand() }}
    <nav class="actions" aria-label="Display">
      <a class="link" href="{{ url_for('.index_view') }}">{{ ui.icon("chevron-left") }}Events</a>
      <button class="link" id="full-screen">{{ ui.icon("maximize") }}Full screen</button>
      <button class="link" id="print">{{ ui.icon("printer") }}Print</button>
    </nav>
  </header>
  <main id="event" data-live>
    <div class="{{ 'long-text' if (event.title ~ event.venue) | length > 70 }}">
      <h2>Scan to check in</h2>
      <h1 class="detail-title">{{ event.title }}</h1>
      <p class="screen-only">
        {{ event.venue }} ·
        {% if now < event.check_in_opens_at %}opens {{ event.check_in_opens_at | day_and_time }}
        {% else %}{{ "closes" if now <= event.check_in_closes_at else "closed" }} {{ event.check_in_closes_at | day_and_time }}{% endif %}
      </p>
      <p class="print-only">{{ event.venue }} · {{ event.start_at | college_time("%A %-d %B at %H:%M") }}</p>
      <p class="code-hint">No camera? Type this code</p>
      <p class="code">{{ event.check_in_code }}</p>
    </div>
    {# The code in the URL makes the browser load the image again after the code is replaced. #}
    <img class="qr-code" src="{{ url_for('.get_qr_code', id=event.id, code=event.check_in_code) }}" alt="Check-in QR code">
  </main>
  <footer class="screen-only">
    {{ ui.icon("user-check") }}
    <b id="count" role="status" data-live>{{ check_in_count | number }} checked in</b>
    <small id="live-failure" hidden>The count is paused. You can still check in.</small>
  </footer>
</body>
{% endblock %}
