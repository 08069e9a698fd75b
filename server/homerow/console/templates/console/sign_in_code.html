{% extends "console/standalone.html" %}
{% block title %}Check your email{% endblock %}

{% block content %}
  {% set email_url = url_for(".request_code", next=request.args.get("next")) %}
  <h1>Check your email</h1>
  <p>We sent a code to <b>{{ session.email }}</b>. It works for 10 minutes.</p>
  {{ ui.flashed_messages() }}
  <form method="post" class="stack" novalidate>
    {{ forms.csrf_input() }}
    {{ forms.input(form.code, autocomplete="one-time-code", autofocus=true, inputmode="numeric", class="code") }}
    <button class="button">Sign in</button>
  </form>
  <div class="card-footer">
    {{ forms.action("Send a new code", email_url, [("email", session.email)]) }}
    <a class="link" href="{{ email_url }}">Use another address</a>
  </div>
{% endblock %}
