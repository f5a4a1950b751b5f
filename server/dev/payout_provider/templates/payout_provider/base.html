{% extends "page.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('simulator.static', filename='simulator.css') }}">
  <link rel="stylesheet" href="{{ url_for('.static', filename='hosted-page.css') }}">
{% endblock %}

{% block body %}
  <main class="stack">
    <div class="row spread">
      <p class="row provider">
        <svg class="info" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
          <path d="M3 9l9-6 9 6zM6 12v6M12 12v6M18 12v6M3 21h18"/>
        </svg>
        Payout partner
      </p>
      <span class="badge warning">Test mode</span>
    </div>
    <div>
      <h1>{% block title %}{% endblock %}</h1>
      <p class="muted">{% block introduction %}{% endblock %}</p>
    </div>
    {% block content %}{% endblock %}
  </main>
{% endblock %}
