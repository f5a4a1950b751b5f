<form class="stack">
  <label class="field">Order <select name="orderId" required></select></label>
  <label class="field">Write as
    <select name="senderRole">
      <option value="customer">Customer</option>
      <option value="rider">Rider</option>
    </select>
  </label>
  <ul class="list" aria-label="Messages" tabindex="0" data-empty="No messages yet."></ul>
  <div class="row composer">
    <label class="field grow">Message <input name="body" required autocomplete="off"></label>
    <button class="button">Send</button>
  </div>
</form>
<template data-template="message">
  <li class="item message">
    <p data-field="body"></p>
    <p class="muted" data-field="details"></p>
  </li>
</template>
