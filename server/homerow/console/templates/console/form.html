{% extends "console/page.html" %}
{% block title %}{{ "Edit " ~ admin_view.noun if model else admin_view.create_label }}{% endblock %}
{% block back %}{{ ui.back_link(admin_view.name, return_url) }}{% endblock %}

{% block subtitle %}
  {% if form | selectattr("type", "eq", "CollegeTimeField") | list %}Times are in college time ({{ config.COLLEGE_TIME_ZONE }}).{% endif %}
{% endblock %}

{% block content %}
  <div class="columns">
    <div class="card stack">
      <form method="post" id="record-form" class="fields" novalidate data-draft>
        {{ forms.csrf_input() }}
        {% for field in form %}
          {{ forms.feedback_links(field) if field.type == "FeedbackLinksField" else forms.input(field) }}
        {% endfor %}
      </form>
      <div class="card-footer">
        <div class="actions">
          <button class="button" form="record-form">{{ "Save" if model else admin_view.create_label }}</button>
          <a class="button secondary" href="{{ return_url }}">Cancel</a>
        </div>
        {% if model %}{{ forms.delete_action(model, "Delete this " ~ admin_view.noun ~ "?", return_url) }}{% endif %}
      </div>
    </div>
    {% block aside %}{% endblock %}
  </div>
{% endblock %}
