for (const root of document.querySelectorAll('[data-panel]')) {
  import(`./panels/${root.dataset.panel}.js`).then(module =>
    module.default(root),
  );
}
