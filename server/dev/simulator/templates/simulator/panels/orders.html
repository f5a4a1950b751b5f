<ul class="list" aria-label="Customer orders" data-empty="No orders yet. Order something as the nearby customer."></ul>
<template data-template="order">
  <li class="item stack">
    {% include "simulator/order_summary.html" %}
    <div class="row">
      <p class="title grow" data-field="progress"></p>
      <button class="button secondary small" data-chat>Chat</button>
      <button class="button small" data-arrive>I've arrived</button>
    </div>
  </li>
</template>
