{% extends "console/form.html" %}

{% block aside %}
  <aside class="card stack">
    <h2>Check-in code</h2>
    <p class="code">{{ model.check_in_code }}</p>
    {{ ui.button_link("Show QR code", url_for(".show_display", id=model.id), "qr-code", "secondary") }}
    <div class="card-footer">
      <a class="link" href="{{ url_for('console_check-ins.index_view', event_id=model.id) }}">See check-ins</a>
      {{ forms.action(
        "Replace code", url_for(".replace_code", id=model.id), class="link destructive",
        question="Replace the check-in code?",
        warning="Printed copies stop working. Students who scanned the old code while offline, and whose phones haven't sent it yet, will be refused.",
      ) }}
    </div>
  </aside>
{% endblock %}
