{% extends "live/base.html" %}

{% block title %}No longer available{% endblock %}
{% block description %}This live has finished, so its link no longer takes orders.{% endblock %}

{% block body %}
  <main class="closed">
    <div class="closed-art">
      <img src="{{ url_for('static', filename='art/pan.webp') }}" alt="" width="104" height="104">
    </div>
    <h1>{{ self.title() }}</h1>
    <p>{{ self.description() }} You can find more food near you in the Nowtleft app.</p>
    <p class="wordmark">nowtleft</p>
  </main>
{% endblock %}
