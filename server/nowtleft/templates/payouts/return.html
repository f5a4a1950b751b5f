{% extends "page.html" %}

{% set heading, message = {
  "completed": ("Details sent", "Go back to the Nowtleft app to see your payout status."),
  "expired": ("That link has expired", "Go back to the Nowtleft app to get a new one."),
}.get(result, ("You can close this page", "Pick up payout setup in the Nowtleft app at any time.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='payout-return.css') }}">{% endblock %}

{% block body %}
  <header class="header"><p class="wordmark">nowtleft</p></header>
  <main class="card stack">
    <h1>{{ heading }}</h1>
    <p>{{ message }}</p>
  </main>
{% endblock %}
