<div class="row">
  <img class="dish-image" alt="">
  <div class="grow">
    <div class="row spread title">
      <span data-field="dishName"></span>
      <span data-field="price"></span>
    </div>
    <p class="muted" data-field="vendor"></p>
    <p class="muted" data-field="allergens"></p>
  </div>
</div>
