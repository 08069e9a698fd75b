{% extends "console/page.html" %}
{% block title %}{{ "Edit " ~ admin_view.noun if model else admin_view.create_label }}{% endblock %}
{% block back %}{{ ui.back_link(admin_view.name, return_url) }}{% endblock %}

{% block subtitle %}
  {% if form | selectattr("type", "eq", "CollegeTimeField") | list %}Times are in college time ({{ config.COLLEGE_TIME_ZONE }}).{% endif %}
{% endblock %}

{% block content %}
  <div class="columns">
    <div class="card stack">
      <form
        method="post" id="record-form" class="fields" novalidate data-draft="{{ 'unsaved' if request.method == 'POST' }}"
        {% if not model %}
          action="{{ url_for('.create_view', url=request.args.get('url')) }}"
          data-question="Add another {{ admin_view.noun }}?"
          data-warning="You've already sent this form once. Check the list before you send it again."
        {% endif %}
      >
        {{ forms.csrf_input() }}
        {% if model %}
          {% for hash in form.list_stored_hashes() %}{{ forms.hidden_input("stored_hashes", hash) }}{% endfor %}
        {% else %}
          {{ forms.hidden_input("form_id", uuid4()) }}
        {% endif %}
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
