{% extends "console/document.html" %}

{% block body %}
<body class="standalone">
  {{ ui.brand() }}
  <main class="card stack">{% block content %}{% endblock %}</main>
  <p>{{ config.DEPARTMENT_NAME }}</p>
</body>
{% endblock %}
