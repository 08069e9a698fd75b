{% extends "console/page.html" %}

{% macro finding_list(title, lines) %}
  {% if lines %}
    <section>
      <div class="section-heading"><h2>{{ title }}</h2></div>
      <ul class="card rows">{% for line in lines %}<li class="row">{{ line }}</li>{% endfor %}</ul>
    </section>
  {% endif %}
{% endmacro %}

{% block title %}{{ admin_view.kind_labels[run.kind] }} {{ "preview" if run.is_dry_run else "import" }}{% endblock %}
{% block back %}{{ ui.back_link("College records", url_for(".index_view")) }}{% endblock %}
{% block subtitle %}{{ run.filename }} · {{ run.started_at | day_and_time }}{% endblock %}

{% block actions %}
  {% if not is_confirmable %}{{ ui.button_link("Import a file", url_for(".upload_file"), "upload") }}{% endif %}
{% endblock %}

{% block content %}
  {% set messages_by_outcome = {
    "applied": "The file was imported.",
    "previewed": "This is a preview. Nothing has changed yet." if is_confirmable else "This preview changed nothing, and its file is no longer kept.",
    "rejected": "Nothing was imported. Fix the problems below, then upload the file again.",
    "unconfirmed": "Nothing was imported, because the file removes over a fifth of the records. If it is complete, " ~ ("confirm below." if is_confirmable else "upload it and confirm."),
    "unfinished": "This import is still running, or was interrupted. Nothing has changed.",
  } %}
  {{ ui.banner(messages_by_outcome[run.outcome], parts.IMPORT_OUTCOMES[run.outcome][1]) }}

  {% if run.outcome not in ["rejected", "unfinished"] %}
    <div class="statistics compact">
      {% for name in ["added", "changed", "removed", "unchanged", "skipped"] %}
        <div class="card statistic"><span><b>{{ run[name ~ "_count"] | number }}</b> <span class="muted">{{ name | title }}</span></span></div>
      {% endfor %}
    </div>
  {% endif %}

  {% if is_confirmable %}
    <form method="post" action="{{ url_for('.confirm_preview', id=run.id) }}" class="stack">
      {{ forms.csrf_input() }}
      {% if run.needs_confirmation %}
        <label class="checkbox banner warning">
          <input type="checkbox" name="confirm_removals" required>
          The file is complete. Remove {{ run.removed_count | number }} of the {{ run.previous_count | quantity("stored record") }}.
        </label>
      {% endif %}
      <div class="actions">
        <button class="button">Confirm import</button>
        <button class="button secondary" formaction="{{ url_for('.discard_preview', id=run.id) }}" formnovalidate>Discard</button>
      </div>
    </form>
  {% endif %}

  {{ finding_list("Problems", faults) }}
  {{ finding_list("Skipped rows", skipped_rows) }}
{% endblock %}
