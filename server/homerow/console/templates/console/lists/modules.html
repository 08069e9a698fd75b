{% extends "console/list.html" %}
{% block subtitle %}The modules that grades and progress belong to.{% endblock %}
{% block empty_text %}Add the programme's modules before you import grades.{% endblock %}

{% block row %}
  {{ editable_row(record, ui.tile("layers"), record.title, [record.code, "Year " ~ record.year, "Term " ~ record.term, record.credits | quantity("credit")]) }}
{% endblock %}
