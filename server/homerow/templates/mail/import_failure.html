{% extends "mail/layout.html" %}
{% block content %}
<p style="margin: 0 0 16px">Students still see the previous records.</p>
<ul style="margin: 0 0 16px; padding-left: 20px">
  {% for reason in reasons %}
  <li>{{ reason }}</li>
  {% endfor %}
</ul>
<p style="margin: 0">
  Export the file again, or upload it in the <a href="{{ config.PUBLIC_URL }}/console">staff console</a>.
  {% if run.kind == "grades" %}Progress won't sync until the grades are imported.{% endif %}
</p>
{% endblock %}
