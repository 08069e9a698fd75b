{% extends "mail/layout.html" %}
{% block content %}
<p style="margin: 0 0 16px">The department has replied. To read the reply, open Homerow and choose <strong>Support tickets</strong> from the menu.</p>
<p style="margin: 0; color: #55677A; font-size: 14px">Please answer in the app, so that your answer stays with the ticket.</p>
{% endblock %}
