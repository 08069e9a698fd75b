{% extends "mail/layout.html" %}
{% block content %}
<p style="margin: 0 0 16px">Enter this code to sign in. It works once, for 10 minutes.</p>
<p style="margin: 0 0 16px; padding: 16px; border-radius: 10px; background: #E1ECF5; font-size: 34px; font-weight: bold; letter-spacing: 8px; line-height: 40px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #55677A; font-size: 14px">Didn't ask for a code? You can ignore this email. Never share the code: staff won't ask for it.</p>
{% endblock %}
