{% extends "console/list.html" %}
{% block subtitle %}Show students what their feedback changed.{% endblock %}
{% block empty_text %}When feedback leads to a change, tell students here.{% endblock %}

{% block row %}
  {% call editable_row(record, ui.tile("circle-check", "success"), record.you_said, [parts.publication_time(record), record.we_did]) %}
    {{ parts.scheduled_badge(record) }}
    {% if record.feedback %}{{ ui.badge(record.feedback | length ~ " linked", "violet") }}{% endif %}
  {% endcall %}
{% endblock %}
