<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0F8660">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Nowtleft</title>
  <link rel="icon" href="{{ url_for('static', filename='favicon.png') }}">
  <link rel="preload" href="{{ url_for('static', filename='fonts/figtree-latin.woff2') }}" as="font" crossorigin>
  <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
