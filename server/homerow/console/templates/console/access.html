{% extends "console/page.html" %}
{% block subtitle %}Everyone listed can use every page of this console.{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      <ul class="card rows">
        {% for email in staff_emails %}
          {% call ui.row(ui.tile("user"), email, []) %}
            {% if email == get_staff_user().email %}
              {{ ui.badge("You") }}
            {% else %}
              {{ forms.action(
                "Remove", url_for(".revoke_access"), [("email", email)], "link destructive",
                "Remove staff access from " ~ email ~ "?", "They are signed out straight away.",
              ) }}
            {% endif %}
          {% endcall %}
        {% endfor %}
      </ul>
      <section>
        <div class="section-heading"><h2>Locked sign-ins</h2></div>
        <ul class="card rows">
          {% for email in locked_emails %}
            {% call ui.row(ui.tile("lock", "danger"), email, ["Too many wrong codes in 24 hours"]) %}
              {{ forms.action("Unlock", url_for(".unlock_email"), [("email", email)]) }}
            {% endcall %}
          {% else %}
            {{ ui.row(ui.tile("circle-check", "success"), "Nobody is locked out", ["A student or colleague appears here after too many wrong codes."]) }}
          {% endfor %}
        </ul>
      </section>
    </div>
    <form method="post" action="{{ url_for('.grant_access') }}" class="card stack" novalidate>
      <h2>Add a colleague</h2>
      {{ forms.csrf_input() }}
      {{ forms.input(form.email, autocomplete="off", placeholder="name@" ~ config.COLLEGE_EMAIL_DOMAIN) }}
      <button class="button">Give access</button>
    </form>
  </div>
{% endblock %}
