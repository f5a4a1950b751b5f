<ul class="list" aria-label="Deliveries" data-empty="No deliveries yet. Choose delivery at the checkout."></ul>
<template data-template="order">
  <li class="item stack">
    {% include "simulator/order_summary.html" %}
    <p class="title" data-field="progress"></p>
    <div class="row">
      <button class="button small grow" value="assigned">Accept</button>
      <button class="button small grow" value="arrived">I've arrived</button>
      <button class="button small grow" value="picked_up">Pick up</button>
      <button class="button outline small" value="unassigned">Drop</button>
      <button class="button secondary small" data-chat>Chat</button>
    </div>
  </li>
</template>
