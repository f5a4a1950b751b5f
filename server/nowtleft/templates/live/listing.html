{% set dish = listing.dish %}
<article class="card stack{{ ' sold-out' if not listing.available_count }}" aria-label="{{ dish.name }}">
  <div class="row summary">
    {% if dish.photo_url %}
      <img class="dish-image" src="{{ dish.photo_url }}" alt="" loading="lazy">
    {% else %}
      <img class="dish-image" data-art="{{ dish.category }}" src="{{ url_for('static', filename='art/' ~ dish.category ~ '.webp') }}" alt="">
    {% endif %}
    <div class="grow">
      <h3>{{ dish.name }}</h3>
      <p class="row price">
        <strong>{{ format_pence(listing.price_pence) }}</strong>
        <s class="muted"><span class="visually-hidden">Usually </span>{{ format_pence(listing.menu_price_pence) }}</s>
      </p>
      <p class="muted">
        {{ {"collect": "Collection", "delivery": "Delivery", "both": "Collection or delivery"}[listing.fulfilment] }}
        {% if listing.window_start > now %}{{ format_time(listing.window_start) }}–{% else %}until {% endif %}{{ format_time(listing.window_end) }}
      </p>
    </div>
  </div>
  {% if listing.description %}<p class="description">{{ listing.description }}</p>{% endif %}
  <div class="row badges">
    {% if dish.allergens %}
      <p class="badge warning">Contains {{ dish.allergens | join(", ") | replace("_", " ") }}</p>
    {% else %}
      <p class="badge">None of the 14 major allergens</p>
    {% endif %}
    {% for tag in dish.dietary_tags %}
      <p class="badge brand">{{ tag | replace("_", "-") | capitalize }}</p>
    {% endfor %}
  </div>
  {% if listing.available_count %}
    <div class="row action">
      <div class="grow">
        <p class="title">{{ listing.available_count }} left</p>
        <progress value="{{ listing.available_count }}" max="{{ listing.quantity }}" aria-hidden="true"></progress>
      </div>
      <a class="button" id="order-{{ listing.id }}" href="{{ build_checkout_url(live_session, listing) }}">Order<span class="visually-hidden"> {{ dish.name }}</span></a>
    </div>
  {% else %}
    <p class="sold-out-label">Sold out</p>
  {% endif %}
</article>
