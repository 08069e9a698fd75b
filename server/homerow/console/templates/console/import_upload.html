{% extends "console/page.html" %}
{% block title %}Import a file{% endblock %}
{% block back %}{{ ui.back_link("College records", url_for(".index_view")) }}{% endblock %}
{% block subtitle %}You'll see what would change before anything is imported.{% endblock %}

{% block content %}
  <div class="columns">
    <form method="post" enctype="multipart/form-data" class="card stack" novalidate>
      {{ forms.csrf_input() }}
      {{ forms.input(form.kind) }}
      {{ forms.input(form.file) }}
      <div class="actions"><button class="button">Preview</button></div>
    </form>
    <aside class="card stack">
      <h2>Columns</h2>
      <div><h3>Student list</h3><p class="muted">Student ID, Email, Name, Year</p></div>
      <div><h3>Grades</h3><p class="muted">Student ID, Module, Assessment, Score, Grade, Released</p></div>
      <div><h3>Progress</h3><p class="muted">Student ID, Module, Status, Credits earned</p></div>
    </aside>
  </div>
{% endblock %}
