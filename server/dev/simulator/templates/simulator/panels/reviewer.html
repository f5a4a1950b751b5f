<ul class="list tall" data-empty="No kitchen is waiting for review."></ul>
<template data-template="review">
  <li class="item stack">
    <div>
      <p class="title" data-field="businessName"></p>
      <p class="muted" data-field="address"></p>
      <p class="muted" data-field="contact"></p>
    </div>
    <div class="row">
      <span class="badge brand" data-field="hygiene"></span>
      <span class="badge warning" data-edge>Edge district</span>
    </div>
    <p class="muted" data-field="approved"></p>
    <div class="thumbnails"></div>
    <form class="row" data-approve>
      <label class="field grow">Latitude <input name="lat" inputmode="decimal" required></label>
      <label class="field grow">Longitude <input name="lng" inputmode="decimal" required></label>
      <button class="button">Approve</button>
    </form>
    <form class="row" data-reject>
      <label class="field grow">Reason <input name="reason" maxlength="500" required></label>
      <button class="button danger">Reject</button>
    </form>
  </li>
</template>
<template data-template="photo">
  <a target="_blank"><img class="dish-image" alt="Kitchen photo"></a>
</template>
