<label class="field">Location
  <select>
    <optgroup label="Leeds">
      <option value="53.7967,-1.5475">Leeds city centre</option>
      <option value="53.8210,-1.5770">Headingley</option>
      <option value="53.8290,-1.5370">Chapel Allerton</option>
      <option value="53.9280,-1.3860">Wetherby</option>
    </optgroup>
    <optgroup label="Hull">
      <option value="53.7429,-0.3349">Hull city centre</option>
      <option value="53.7620,-0.3630">Newland Avenue</option>
      <option value="53.7230,-0.4360">Hessle</option>
    </optgroup>
  </select>
</label>
<ul class="list" aria-label="Nearby listings" data-empty="Nowt for sale near here. Post a listing in the app and watch it appear."></ul>
<template data-template="listing">
  <li class="item stack">
    {% include "simulator/listing_summary.html" %}
    <div class="row spread">
      <span class="badge" data-field="availability"></span>
      <button class="button small">Order</button>
    </div>
  </li>
</template>
<dialog class="card stack" aria-label="Checkout">
  <form class="row spread" method="dialog">
    <h3>Checkout</h3>
    <button class="button outline small">Close</button>
  </form>
  {% include "simulator/panels/checkout.html" %}
</dialog>
