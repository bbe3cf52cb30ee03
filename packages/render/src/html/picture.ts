// One picture filling its window, the same in the app, the console and the hosted page.

const MAX_ZOOM = 8;

export const pictureStyles = `.mp-stage{position:absolute;inset:0;display:flex;overflow:auto;overscroll-behavior:contain;touch-action:pan-x pan-y;outline:0}
.mp-stage img{flex:none;margin:auto;width:calc(var(--zoom,1)*min(100%,100vh*var(--ratio,1)));background:#fff;cursor:zoom-in}
.mp-stage.mp-zoomed img{cursor:zoom-out}`;

/** A press or Enter goes between the whole picture and its detail, and a pinch to any size. Scrolling pans. */
export const pictureScript = `const showPicture = (stage, onClose) => {
    const image = stage.querySelector('img');
    let zoom = 1;
    const zoomTo = (wanted, x = stage.clientWidth / 2, y = stage.clientHeight / 2) => {
      const before = image.getBoundingClientRect();
      zoom = Math.min(Math.max(wanted, 1), ${MAX_ZOOM});
      stage.style.setProperty('--zoom', zoom);
      stage.classList.toggle('mp-zoomed', zoom > 1);
      const after = image.getBoundingClientRect();
      const growth = after.width / before.width;
      stage.scrollBy(after.left + (x - before.left) * growth - x, after.top + (y - before.top) * growth - y);
    };
    const toggle = (x, y) => zoomTo(zoom > 1 ? 1 : Math.max(2, image.naturalWidth / image.width), x, y);
    const fit = () => stage.style.setProperty('--ratio', image.naturalWidth / image.naturalHeight || 1);
    image.addEventListener('load', fit);
    fit();

    stage.addEventListener('click', (event) => (event.target === image ? toggle(event.x, event.y) : onClose()));
    stage.addEventListener('keydown', ({ key }) => {
      if (key === 'Enter') toggle();
      if (key === 'Escape') onClose();
    });
    const spread = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
    let zoomPerPixel = 0;
    stage.addEventListener('touchstart', ({ touches }) => {
      if (touches.length === 2) zoomPerPixel = zoom / spread(touches);
    });
    stage.addEventListener('touchmove', (event) => {
      const [a, b] = event.touches;
      if (!b) return;
      if (event.cancelable) event.preventDefault();
      zoomTo(zoomPerPixel * spread([a, b]), (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2);
    });
  };`;
