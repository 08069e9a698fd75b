{% extends "console/standalone.html" %}
{% block title %}Staff sign-in{% endblock %}

{% block content %}
  <h1>Staff sign-in</h1>
  <p>We'll email you a code, so there's no password to remember.</p>
  {{ ui.flashed_messages() }}
  <form method="post" class="stack" novalidate>
    {{ forms.csrf_input() }}
    {{ forms.input(form.email, autocomplete="email", autofocus=true, placeholder="name@" ~ config.COLLEGE_EMAIL_DOMAIN) }}
    <button class="button">Send code</button>
  </form>
{% endblock %}
