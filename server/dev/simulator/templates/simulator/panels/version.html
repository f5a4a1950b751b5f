<p class="code" data-field="version">&nbsp;</p>
<form class="row">
  <label class="field grow">Latest version <input name="latestVersion" placeholder="1.10.0" required></label>
  <button class="button">Publish</button>
</form>
<button class="button outline" data-reset>Back to the configured version</button>
