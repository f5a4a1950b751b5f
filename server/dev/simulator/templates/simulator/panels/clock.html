<div>
  <p class="code" data-field="time">&nbsp;</p>
  <p class="muted" data-field="date">&nbsp;</p>
</div>
<div class="row">
  <button class="button secondary small" data-minutes="15">+15 min</button>
  <button class="button secondary small" data-minutes="60">+1 hour</button>
  <button class="button secondary small" data-minutes="1440">+1 day</button>
  <button class="button secondary small" data-minutes="10080">+1 week</button>
</div>
<form class="row">
  <label class="field grow">Date and time (UTC) <input name="now" type="datetime-local" required></label>
  <button class="button">Set</button>
</form>
<button class="button outline" data-reset>Back to real time</button>
