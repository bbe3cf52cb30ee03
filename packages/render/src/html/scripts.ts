// These run in the page, and are strings because Hermes keeps no source for Function.prototype.toString.
import { pictureScript } from './picture.ts';

/**
 * Swaps a failed image for a placeholder, labelled by its alt text and the nearest `data-image-failed`, and calls
 * `onFailed`. If it was to be the server's copy, the placeholder links to its own address.
 */
const placeholders = `const swap = (image) => {
    if (!(image instanceof HTMLImageElement) || !image.closest('.mp-body')) return;
    const labelled = image.closest('[data-image-failed]');
    const href = !image.closest('a') && image.dataset.original;
    const box = document.createElement(href ? 'a' : 'span');
    if (href) Object.assign(box, { href, target: '_blank', rel: 'noreferrer' });
    box.className = 'mp-broken';
    box.innerHTML = '<svg viewBox="0 0 24 24" aria-hidden="true"><rect x="3" y="4" width="18" height="16" rx="3"/><circle cx="9" cy="10" r="1.5"/><path d="m6 20 9-8 6 5"/></svg>';
    box.append([labelled && labelled.dataset.imageFailed, image.alt].filter(Boolean).join(' · '));
    image.replaceWith(box);
    onFailed(image);
  };
  addEventListener('error', (event) => swap(event.target), true);
  for (const image of [...document.images]) if (image.complete && image.currentSrc && !image.naturalWidth) swap(image);`;

/** Calls `enlarge` with an image that is pressed, unless it is a link. */
const imagePresses = `for (const image of document.querySelectorAll('.mp-body img')) {
    if (image.closest('a[href], summary, .mp-stage')) continue;
    image.tabIndex = 0;
    image.addEventListener('click', () => enlarge(image));
    image.addEventListener('keydown', (event) => {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      enlarge(image);
    });
  }`;

/** For a page that holds a body itself. `data-close` on its `<body>` labels the button of an enlarged picture. */
export const bodyScript = `(() => {
  const onFailed = () => {};
  ${placeholders}
  ${pictureScript}
  const enlarge = ({ src, alt }) => {
    const viewer = document.createElement('dialog');
    viewer.className = 'mp-viewer';
    viewer.innerHTML = '<div class="mp-stage" tabindex="0"><img></div><button><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M6 6l12 12M18 6 6 18"/></svg></button>';
    const [stage, button] = viewer.children;
    Object.assign(stage.firstChild, { src, alt });
    viewer.setAttribute('aria-label', alt || document.title);
    button.setAttribute('aria-label', document.body.dataset.close);
    button.addEventListener('click', () => viewer.close());
    viewer.addEventListener('close', () => viewer.remove());
    document.body.append(viewer);
    viewer.showModal();
    showPicture(stage, () => viewer.close());
  };
  ${imagePresses}
})();`;

/** Tells the app how tall the body is and what was pressed. The frame itself never navigates. */
export const frameScript = `(() => {
  const post = (message) => {
    const json = JSON.stringify(message);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
    else parent.postMessage(json, '*');
  };
  ${pictureScript}
  const stage = document.querySelector('.mp-stage');
  if (stage) showPicture(stage, () => post({ type: 'close' }));
  const onFailed = (image) => post({ type: 'failed', url: image.getAttribute('src') });
  ${placeholders}
  const enlarge = ({ src, alt }) => post({ type: 'picture', url: src, alt });
  ${imagePresses}
  const postHeight = () => post({ type: 'height', height: Math.ceil(document.body.getBoundingClientRect().height) });
  new ResizeObserver(postHeight).observe(document.body);
  addEventListener('load', postHeight);
  addEventListener('keydown', ({ key, ctrlKey, metaKey, altKey }) => {
    if (!ctrlKey && !metaKey && !altKey) post({ type: 'key', key });
  });
  addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    post({ type: 'link', url: link.href });
  });
})();`;
