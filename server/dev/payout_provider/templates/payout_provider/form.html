{% extends "payout_provider/base.html" %}

{% macro field(name, label, placeholder, input_mode="text") %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input id="{{ name }}" name="{{ name }}" value="{{ request.form.get(name, '') }}" placeholder="{{ placeholder }}" inputmode="{{ input_mode }}" autocomplete="off"
      {% if name in errors %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
    {% if name in errors %}<p class="field-error" id="{{ name }}-error">{{ errors[name][0] }}</p>{% endif %}
  </div>
{% endmacro %}

{% block title %}Where should we pay you?{% endblock %}
{% block introduction %}Your earnings go to this UK account every week. Nowtleft never sees these details.{% endblock %}

{% block content %}
  <form class="stack" method="post">
    {{ field("accountHolder", "Account holder", "Name on the account") }}
    {{ field("sortCode", "Sort code", "00-00-00", "numeric") }}
    {{ field("accountNumber", "Account number", "8 digits", "numeric") }}
    <p class="note info">No money moves in test mode. Any digits will do, so don't use real ones.</p>
    <button class="button">Save bank details</button>
    <a class="finish-later" href="{{ link.returnUrl }}?result=cancelled">Finish later</a>
  </form>
{% endblock %}
