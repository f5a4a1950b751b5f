<ul class="list tall" data-empty="No email yet. Ask for a code in the app."></ul>
<template data-template="email">
  <li class="item">
    <details>
      <summary>
        <span class="title" data-field="subject"></span>
        <span class="muted" data-field="recipient"></span>
      </summary>
      <iframe class="email" title="Email" sandbox></iframe>
    </details>
  </li>
</template>
