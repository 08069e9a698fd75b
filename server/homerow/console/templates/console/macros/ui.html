{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('console.static', filename='icons/lucide.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro brand() %}
  <span class="brand"><img src="{{ url_for('console.static', filename='logo.svg') }}" alt="">Homerow</span>
{% endmacro %}

{% macro tile(icon_name, tone="primary") %}
  <span class="tile {{ tone }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro date_tile(timestamp, tone) %}
  <span class="tile {{ tone }}" aria-hidden="true"><small>{{ timestamp | college_time("%b") }}</small><b>{{ timestamp | college_time("%-d") }}</b></span>
{% endmacro %}

{% macro badge(label, tone="primary") %}
  <span class="badge {{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro banner(message, tone, url=none, link_label="Details") %}
  <div class="banner {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon("circle-check" if tone == "success" else "circle-alert") }}
    <p>{{ message }}</p>
    {% if url %}<a class="link" href="{{ url }}">{{ link_label }}</a>{% endif %}
  </div>
{% endmacro %}

{% macro flashed_messages() %}
  {% for category, message in get_flashed_messages(with_categories=true) %}
    {{ banner(message | reword, "danger" if category == "error" else category) }}
  {% endfor %}
{% endmacro %}

{% macro button_link(label, url, icon_name, variant="") %}
  <a class="button {{ variant }}" href="{{ url }}">{{ icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% macro back_link(label, url) %}
  <a class="link back" href="{{ url }}">{{ icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{# Empty items of details are omitted. The call block holds the row's badges and actions. #}
{% macro row(leading, title, details, url=none) %}
  <li class="row">
    {{ leading }}
    <div class="row-text">
      {% if url %}
        <a class="row-title" href="{{ url }}">{{ title | truncate(200) }}</a>
      {% else %}
        <span class="row-title">{{ title }}</span>
      {% endif %}
      <p class="muted">
        {% for detail in details | select %}<span class="row-detail">{{ detail | truncate(110) }}{{ " ·" if not loop.last }}</span> {% endfor %}
      </p>
    </div>
    <div class="row-end">{{ caller() if caller }}</div>
  </li>
{% endmacro %}

{% macro keycap(icon_name) %}
  <div class="keycaps" aria-hidden="true"><span></span><span class="keycap">{{ icon(icon_name) }}</span><span></span></div>
{% endmacro %}
