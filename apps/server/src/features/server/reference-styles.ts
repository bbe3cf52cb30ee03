import { FONTS, paletteVariables } from '@multipush/render';

/** Swagger UI in our colours, and within a phone's width. The id outranks its own rules for both schemes. */
export const referenceStyles = `${paletteVariables}
html, html.dark-mode, body { margin: 0; background: var(--ground); }
#reference .swagger-ui {
  max-width: 1080px; margin: 0 auto; background: none;
  .info { margin: 32px 0 0; }
  .info .title, .opblock-tag { color: var(--text); font: 600 17px/1.4 ${FONTS}; }
  .info .title { font-size: 24px; }
  .info .title span { display: none; }
  .info a { color: var(--accent); }
  .opblock-tag { border: 0; padding-left: 0; }
  .scheme-container { margin: 0; padding: 16px 0; border: 0; background: none; box-shadow: none; }
  .renderedMarkdown code { padding: 1px 4px; color: var(--text); background: var(--subtle); font-weight: 400; }
  .btn.authorize { border-color: var(--accent); color: var(--accent); svg { fill: var(--accent); } }
  .btn.execute { border-color: var(--accent); color: var(--onAccent); background: var(--accent); }
  .opblock { border-color: var(--border); border-radius: 10px; background: var(--surface); box-shadow: none; }
  .opblock-summary { border-color: var(--border); }
  .opblock-section-header { border: 0; background: var(--subtle); box-shadow: none; }
  .tab-item.active h4 span::after { background: var(--accent); }
  .opblock-summary-method { border-radius: 6px; color: var(--warning); background: var(--warningTint); text-shadow: none; }
  .opblock-get .opblock-summary-method { color: var(--accent); background: var(--accentTint); }
  .opblock-post .opblock-summary-method { color: var(--success); background: var(--successTint); }
  .opblock-delete .opblock-summary-method { color: var(--danger); background: var(--dangerTint); }
  .table-container, .responses-inner, .model-container { overflow-x: auto; }
  @media (max-width: 640px) {
    .wrapper { padding: 0 12px; }
    .opblock-summary-method { min-width: 56px; font-size: 12px; }
    .opblock-section-header { flex-wrap: wrap; gap: 8px; }
    select { max-width: calc(100vw - 24px); }
  }
}`;
