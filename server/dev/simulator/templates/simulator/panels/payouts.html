<label class="field">What the provider does next
  <select name="outcome">
    <option value="paid">Pays at once</option>
    <option value="failed">Fails the payout</option>
    <option value="pending">Leaves the payout pending</option>
    <option value="timeout">Pays, then times out</option>
    <option value="outage">Is down, for bank details too</option>
  </select>
</label>
<ul class="list" data-empty="No payouts yet. Collect an order, add a week to the clock and run the jobs."></ul>
<template data-template="payout">
  <li class="item stack">
    <div class="row spread">
      <div class="grow">
        <p class="title" data-field="amount"></p>
        <p class="muted" data-field="reference"></p>
      </div>
      <span class="badge" data-field="status"></span>
    </div>
    <div class="row" data-actions>
      <button class="button secondary small" value="paid">Report paid</button>
      <button class="button danger small" value="failed">Report failed</button>
      <button class="button danger small" value="returned">Report returned</button>
    </div>
  </li>
</template>
