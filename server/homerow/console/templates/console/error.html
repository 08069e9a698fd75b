{% extends "console/standalone.html" %}
{% set icon_name, heading, advice = {
  401: ("lock", "You were signed out", "Nothing was saved. Sign in again in a new tab, then reload this page to send what you typed."),
  403: ("lock", "Staff only", "This account has no staff access. Ask a colleague to add you."),
  404: ("search", "Page not found", "It may have been deleted, or the address may be wrong."),
  405: ("search", "Page not found", "This address only works from a button in the console."),
  413: ("upload", "Too large to send", "Nothing was saved. Go back and shorten the text, or choose a file of up to 20 MB."),
  422: ("refresh-cw", "This page is out of date", "Nothing was changed. Go back, copy anything you typed, and reload the page."),
  429: ("triangle-alert", "Too many requests", "Wait a minute, then reload this page."),
  503: ("triangle-alert", "Homerow is unavailable", "Wait a moment, then reload this page. If it goes on, tell whoever runs the server."),
}.get(status, ("triangle-alert", "Something went wrong", "Reload this page. If it happens again, tell whoever runs the server.")) %}
{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <div class="state">
    {{ ui.keycap(icon_name) }}
    <h1>{{ heading }}</h1>
    <p>{{ advice }}</p>
    {% if status in [401, 403] %}
      <a class="button" href="{{ url_for('sign_in.request_code') }}" target="_blank">Sign in</a>
    {% else %}
      <a class="button" href="{{ url_for('console_overview.index_view') }}">Go to the overview</a>
    {% endif %}
  </div>
{% endblock %}
