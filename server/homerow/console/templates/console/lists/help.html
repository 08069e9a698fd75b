{% extends "console/list.html" %}
{% block subtitle %}Answers that students see before they open a ticket.{% endblock %}
{% block empty_text %}Answer the questions you're asked most often.{% endblock %}

{% block row %}
  {{ editable_row(record, ui.tile("circle-question-mark", "teal"), record.question, ["Position " ~ record.position, record.answer]) }}
{% endblock %}
