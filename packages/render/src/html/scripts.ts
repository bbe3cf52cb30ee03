// These run in the page, and are strings because Hermes keeps no source for Function.prototype.toString.

/** Swaps a failed image for a placeholder, labelled by its alt text and the nearest `data-image-failed`. */
export const bodyScript = `(() => {
  const swap = (image) => {
    if (!(image instanceof HTMLImageElement) || !image.closest('.mp-body')) return;
    const labelled = image.closest('[data-image-failed]');
    const box = document.createElement('span');
    box.className = 'mp-broken';
    box.innerHTML = '<svg viewBox="0 0 24 24" aria-hidden="true"><rect x="3" y="4" width="18" height="16" rx="3"/><circle cx="9" cy="10" r="1.5"/><path d="m6 20 9-8 6 5"/></svg>';
    box.append([labelled && labelled.dataset.imageFailed, image.alt].filter(Boolean).join(' · '));
    image.replaceWith(box);
  };
  addEventListener('error', (event) => swap(event.target), true);
  for (const image of [...document.images]) if (image.complete && image.currentSrc && !image.naturalWidth) swap(image);
})();`;

/** Tells the app how tall the body is and which link was pressed. The frame itself never navigates. */
export const frameScript = `${bodyScript}
(() => {
  const post = (message) => {
    const json = JSON.stringify(message);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
    else parent.postMessage(json, '*');
  };
  const postHeight = () => post({ type: 'height', height: Math.ceil(document.body.getBoundingClientRect().height) });
  new ResizeObserver(postHeight).observe(document.body);
  addEventListener('load', postHeight);
  addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    post({ type: 'link', url: link.href });
  });
})();`;
