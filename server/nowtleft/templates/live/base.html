{% extends "page.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='live.css') }}">
  <meta property="og:site_name" content="Nowtleft">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{% block description %}{% endblock %}">
  <meta property="og:image" content="{% block image %}{{ public_url }}{{ url_for('static', filename='icon.png') }}{% endblock %}">
  <meta name="description" content="{{ self.description() }}">
  <meta name="twitter:card" content="summary">
{% endblock %}
