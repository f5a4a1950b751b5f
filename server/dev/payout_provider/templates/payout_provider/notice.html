{% extends "payout_provider/base.html" %}

{% block title %}{{ "We're having trouble" if is_outage else "This link has expired" }}{% endblock %}

{% block introduction %}
  {% if is_outage %}
    Nothing has changed. Please try again in a few minutes.
  {% else %}
    To keep your details safe, a link works once and for a short time. The app can get you a new one.
  {% endif %}
{% endblock %}

{% block content %}
  <a class="button" href="{{ link.returnUrl }}?result={{ 'cancelled' if is_outage else 'expired' }}">Back to Nowtleft</a>
{% endblock %}
