{% import "console/macros/ui.html" as ui %}

{% macro hidden_input(name, value) %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
{% endmacro %}

{% macro csrf_input() %}
  {{ hidden_input("csrf_token", csrf_token()) }}
{% endmacro %}

{% macro field_notes(field) %}
  <div id="{{ field.id }}-notes">
    {% for message in field.errors %}
      <p class="field-error" role="alert">{{ ui.icon("circle-alert") }}<span>{{ field.label.text }}: {{ message | reword }}</span></p>
    {% endfor %}
    {% if field.description %}<p class="muted">{{ field.description }}</p>{% endif %}
  </div>
{% endmacro %}

{% macro input(field, marks_optional=true) %}
  {% set attributes = dict(kwargs, aria_describedby=field.id ~ "-notes") %}
  {% if field.errors %}{% set attributes = dict(attributes, aria_invalid="true", autofocus=true) %}{% endif %}
  <div class="field">
    {% if field.type == "BooleanField" %}
      <label class="checkbox">{{ field(**attributes) }}{{ field.label.text }}</label>
    {% else %}
      <div class="field-label">
        {{ field.label }}
        {% if marks_optional and not (field.flags.required or field.render_kw.required) %}<span class="muted">Optional</span>{% endif %}
      </div>
      {{ field(**attributes) }}
    {% endif %}
    {{ field_notes(field) }}
  </div>
{% endmacro %}

{% macro feedback_links(field) %}
  <fieldset class="field" aria-describedby="{{ field.id }}-notes">
    <legend>{{ field.label.text }}</legend>
    <div class="checklist">
      {% for feedback in field.list_options() %}
        <label class="checkbox">
          <input type="checkbox" name="{{ field.name }}" value="{{ feedback.id }}" {{ "checked" if feedback.id in (field.data or []) }}>
          <span>{{ feedback.text }} <span class="muted">{{ feedback.topic }}</span></span>
        </label>
      {% else %}
        <p class="muted">Nobody has sent feedback yet.</p>
      {% endfor %}
    </div>
    {{ field_notes(field) }}
  </fieldset>
{% endmacro %}

{# A button that posts the (name, value) pairs of values, after a dialog if question is given. #}
{% macro action(label, url, values=[], class="link", question=none, warning="This can't be undone.") %}
  <form method="post" action="{{ url }}" {% if question %}data-question="{{ question }}" data-warning="{{ warning }}"{% endif %}>
    {{ csrf_input() }}
    {% for name, value in values %}{{ hidden_input(name, value) }}{% endfor %}
    <button class="{{ class }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro delete_action(record, question, return_url) %}
  {{ action("Delete", url_for(".delete_view"), [("id", record.id), ("url", return_url)], "link destructive", question, **kwargs) }}
{% endmacro %}
