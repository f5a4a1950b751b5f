<div>
  <div class="row spread">
    <p class="title grow" data-field="items"></p>
    <span class="badge" data-field="status"></span>
  </div>
  <p class="muted" data-field="details"></p>
</div>
