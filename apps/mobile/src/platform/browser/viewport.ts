/**
 * WebKit ignores `interactive-widget`, and lays its keyboard over the page, so the body is fitted to what is left.
 * The transform also makes dialogs and sheets, which are fixed, take their size from the body.
 */
export function keepClearOfKeyboard(viewport: VisualViewport) {
  function fit() {
    const isCovered = viewport.height * viewport.scale < document.documentElement.clientHeight - 1;
    // Someone who has zoomed in pans over the page, which must then hold still.
    const offset = viewport.scale < 1.1 ? viewport.offsetTop : 0;
    Object.assign(document.body.style, {
      height: isCovered ? `${viewport.height}px` : '',
      transform: isCovered ? `translateY(${offset}px)` : '',
    });
  }
  for (const event of ['resize', 'scroll']) viewport.addEventListener(event, fit);
}
