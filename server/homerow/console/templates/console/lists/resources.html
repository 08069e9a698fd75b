{% extends "console/list.html" %}
{% block subtitle %}Links, past papers and study materials.{% endblock %}
{% block empty_text %}Add a link to a past paper, a set of slides or a useful site.{% endblock %}

{% block row %}
  {% set tile = {"link": ("link", "teal"), "past_paper": ("file-text", "violet"), "material": ("book-open", "primary")}[record.type] %}
  {{ editable_row(record, ui.tile(*tile), record.title, [admin_view.TYPE_LABELS[record.type], record.module and record.module.title]) }}
{% endblock %}
