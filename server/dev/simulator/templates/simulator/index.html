{% extends "simulator/base.html" %}

{% block title %}Simulator{% endblock %}

{% block body %}
  <header class="header">
    <div class="content row spread">
      <div>
        <p class="wordmark">nowtleft</p>
        <h1>Simulator</h1>
        <p>Be the customer, the rider or the back office, and watch the kitchen's phone respond.</p>
      </div>
      <nav class="row" aria-label="Sections">
        {% for section in sections %}
          <a class="button small" href="#section-{{ loop.index }}">{{ section }}</a>
        {% endfor %}
      </nav>
    </div>
  </header>
  <main class="content stack">
    {% for section in sections %}
      <h2 id="section-{{ loop.index }}">{{ section }}</h2>
      <div class="panels">
        {% for panel in panels if panel.section == section %}
          <section class="card stack" id="{{ panel.name }}" data-panel="{{ panel.name }}" aria-label="{{ panel.title }}">
            <div>
              <h3>{{ panel.title }}</h3>
              <p class="muted">{{ panel.description }}</p>
            </div>
            {% include "simulator/panels/" ~ panel.name ~ ".html" %}
            <p role="status" data-result></p>
          </section>
        {% endfor %}
      </div>
    {% endfor %}
  </main>
{% endblock %}
