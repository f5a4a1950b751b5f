{% extends "live/base.html" %}
{% set on_sale = listings | selectattr("available_count") | list %}

{% block title %}{{ vendor.business_name }} is live{% endblock %}

{% block description -%}
  {%- for listing in on_sale[:3] -%}
    {{ listing.dish.name }} {{ format_pence(listing.price_pence) }}{{ ". Order before it's gone." if loop.last else ", " }}
  {%- else -%}
    Everything has sold out for now.
  {%- endfor -%}
{%- endblock %}

{% block image %}{{ listings[0].dish.photo_url or super() }}{% endblock %}

{% block head %}
  {{ super() }}
  <meta property="og:url" content="{{ live_session.url }}">
  <script type="module" src="{{ url_for('static', filename='live.js') }}"></script>
{% endblock %}

{% block body %}
  <header class="header stack">
    <div class="row spread">
      <p class="wordmark">nowtleft</p>
      <p class="badge live-badge">Live now</p>
    </div>
    <div>
      <h1>{{ vendor.business_name }}</h1>
      <p>{{ vendor.address }}, {{ vendor.city }} {{ vendor.postcode }}</p>
    </div>
    <div class="row badges">
      <p class="badge">{{ vendor.cuisine }}</p>
      <p class="badge">Food hygiene rating {{ vendor.hygiene_rating }}</p>
    </div>
  </header>
  <main class="menu stack">
    {% if on_sale %}
      <h2>On sale now</h2>
    {% else %}
      <div class="card warning">
        <h2>Nowt left!</h2>
        <p>Everything has sold out. If the kitchen adds more, it will show up here.</p>
      </div>
    {% endif %}
    {% for listing in listings %}
      {% include "live/listing.html" %}
    {% endfor %}
  </main>
  <footer class="muted">
    Allergens are declared by the kitchen. If you have an allergy, check with them before you eat.
  </footer>
{% endblock %}
