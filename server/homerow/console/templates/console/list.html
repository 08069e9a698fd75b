{% extends "console/page.html" %}

{% macro editable_row(record, leading, title, details) %}
  {% set edit_url = url_for(".edit_view", id=record.id, url=request.full_path) %}
  {% set row_end = caller() if caller else "" %}
  {% call ui.row(leading, title, details, edit_url) %}
    {{ row_end }}
    <a class="link" href="{{ edit_url }}">Edit</a>
  {% endcall %}
{% endmacro %}

{% block heading %}<h1>{{ admin_view.category or admin_view.name }}</h1>{% endblock %}

{% block actions %}
  {% if admin_view.can_create %}
    {# The filters prefill the form and are restored afterwards. A search would hide the new record. #}
    {% set query = dict(filters, url=url_for(".index_view", **filters)) if filters and "search" not in filters else {} %}
    {{ ui.button_link(admin_view.create_label, url_for(".create_view", **query), "plus") }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="toolbar">
    {% if admin_view.category %}
      <nav class="chips" aria-label="{{ admin_view.category }}">
        {% for item in admin_view.menu.parent.get_children() %}
          <a href="{{ item.get_url() }}" {% if item.is_active(admin_view) %}aria-current="page"{% endif %}>{{ item.name }}</a>
        {% endfor %}
      </nav>
    {% endif %}
    {% block filters %}
      {% if "search" in filter_form and (records or filters) %}
        <form class="search" role="search">
          {{ filter_form.search(aria_label="Search", placeholder="Search " ~ admin_view.noun ~ "s") }}
          <button aria-label="Run the search">{{ ui.icon("search") }}</button>
        </form>
      {% endif %}
    {% endblock %}
  </div>

  {% if records %}
    <ul class="{% block list_class %}card rows{% endblock %}">
      {% for record in records %}{% block row scoped %}{% endblock %}{% endfor %}
    </ul>
  {% else %}
    <div class="card state">
      {% if filters %}
        {{ ui.keycap("search") }}
        <h2>Nothing matches</h2>
        <p>Try something else, or go back to the whole list.</p>
        <a class="button secondary" href="{{ url_for('.index_view') }}">Show all</a>
      {% else %}
        {{ ui.keycap(admin_view.icon) }}
        <h2>{% block empty_title %}No {{ admin_view.noun }}s yet{% endblock %}</h2>
        <p>{% block empty_text %}{% endblock %}</p>
      {% endif %}
    </div>
  {% endif %}

  {% if next_cursor or request.args.cursor %}
    <nav class="actions" aria-label="Pages">
      {% if request.args.cursor %}<a class="button secondary" href="{{ url_for('.index_view', **filters) }}">First page</a>{% endif %}
      {% if next_cursor %}<a class="button secondary" rel="next" href="{{ url_for('.index_view', cursor=next_cursor, **filters) }}">Next page</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
