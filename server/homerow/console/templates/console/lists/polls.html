{% extends "console/list.html" %}
{% block subtitle %}Ask a question, and see the results as they come in.{% endblock %}
{% block empty_text %}Ask students a question. Each of them gets one vote.{% endblock %}
{% block list_class %}cards{% endblock %}
{% block row %}{{ parts.poll_card(*record) }}{% endblock %}
