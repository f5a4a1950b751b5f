{% extends "simulator/base.html" %}

{% block title %}Checkout{% endblock %}

{% block body %}
  <header class="header">
    <div class="content narrow">
      <p class="wordmark">nowtleft</p>
      <h1>Checkout</h1>
      <p>This stands in for the customer app. No payment is taken.</p>
    </div>
  </header>
  <main class="content narrow stack">
    <section class="card stack" data-panel="checkout" aria-label="Checkout">
      {% include "simulator/panels/checkout.html" %}
    </section>
    <a class="button outline" href="{{ url_for('simulator.show_simulator') }}">Open the simulator</a>
  </main>
{% endblock %}
