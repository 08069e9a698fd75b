{% extends "console/document.html" %}
{% block title %}{{ admin_view.name }}{% endblock %}

{% block body %}
<body class="console">
  <a class="skip-link" href="#content">Skip to the page</a>
  <header class="sidebar">
    {{ ui.brand() }}
    <button class="menu-button" popovertarget="menu" aria-label="Menu">{{ ui.icon("menu") }}</button>
    <nav id="menu" popover aria-label="Sections">
      {% for item in admin_view.admin.menu() %}
        {% set target = item.get_children()[0] if item.is_category() else item %}
        <a href="{{ target.get_url() }}" {% if item.is_active(admin_view) %}aria-current="page"{% endif %}>{{ ui.icon(target.get_icon_value()) }}{{ item.name }}</a>
      {% endfor %}
      <form method="post" action="{{ url_for('sign_in.end_session') }}">
        {{ forms.csrf_input() }}
        <p>{{ get_staff_user().email }}</p>
        <button>{{ ui.icon("log-out") }}Sign out</button>
      </form>
    </nav>
  </header>

  <main id="content">
    <div class="page-heading">
      <div>
        {% block back %}{% endblock %}
        {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </div>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>

  <dialog aria-labelledby="dialog-question" aria-describedby="dialog-warning">
    <form method="dialog" class="stack">
      <h3 id="dialog-question"></h3>
      <p id="dialog-warning"></p>
      <div class="actions">
        <button class="button secondary">Cancel</button>
        <button class="button destructive" id="dialog-confirm" value="confirm"></button>
      </div>
    </form>
  </dialog>
</body>
{% endblock %}
