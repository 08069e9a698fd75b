{% import "console/macros/forms.html" as forms -%}
{% import "console/macros/records.html" as parts -%}
{% import "console/macros/ui.html" as ui -%}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Homerow</title>
  <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
  {% for name in ["tokens", "layout", "components", "forms"] %}
    <link rel="stylesheet" href="{{ url_for('console.static', filename='styles/' ~ name ~ '.css') }}">
  {% endfor %}
  <script type="module" src="{{ url_for('console.static', filename='scripts/forms.js') }}"></script>
  {% block head %}{% endblock %}
</head>
{% block body %}{% endblock %}
</html>
