{% extends "page.html" %}

{% block head %}
  <meta name="platform-key" content="{{ platform_key }}">
  <link rel="stylesheet" href="{{ url_for('simulator.static', filename='simulator.css') }}">
  <script type="module" src="{{ url_for('simulator.static', filename='main.js') }}"></script>
{% endblock %}
