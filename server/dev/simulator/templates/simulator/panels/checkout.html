<div data-summary hidden>{% include "simulator/listing_summary.html" %}</div>
<form class="stack" data-order-form hidden>
  <div class="row">
    <label class="field grow">Portions <input name="quantity" type="number" min="1" value="1" required></label>
    <label class="field grow">Your initial <input name="customerInitial" maxlength="1" value="S" required></label>
  </div>
  <label class="field">Collection or delivery
    <select name="fulfilment">
      <option value="collect">I'll collect</option>
      <option value="delivery">Deliver it (£3.00)</option>
    </select>
  </label>
  <button class="button">Place order</button>
</form>
<div class="receipt brand" data-receipt hidden>
  <p class="title">Order placed. Your pickup code is</p>
  <p class="code" data-field="pickupCode" data-testid="pickup-code"></p>
  <p data-field="orderSummary"></p>
</div>
<p role="status" data-result></p>
