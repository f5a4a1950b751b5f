window.parent.postMessage({ url: window.location.href }, '*');
