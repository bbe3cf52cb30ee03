import { bodyStyles, FONTS, paletteVariables } from '@multipush/render';

export const pageStyles = `${paletteVariables}
${bodyStyles}
html { background: var(--ground); color: var(--text); -webkit-text-size-adjust: 100%; }
body { margin: 0; overflow-wrap: anywhere; font: 16px/1.5 ${FONTS}; }
main { padding: 24px 16px; background: var(--surface); border-bottom: 1px solid var(--border); }
main > .mp-body:not(:empty) { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
main > header h1 { margin: 0; font-size: 24px; line-height: 1.25; }
main > header h1.long { font-size: 17px; font-weight: 600; line-height: 24px; }
main > header p { margin: 8px 0 0; color: var(--muted); font-size: 13px; font-variant-numeric: tabular-nums; }
.warning, .danger { margin-right: 8px; padding: 2px 8px; border-radius: 6px; font-size: 12px; font-weight: 600; }
.warning { color: var(--warning); background: var(--warningTint); }
.danger { color: var(--danger); background: var(--dangerTint); }
.files { margin-top: 16px; font-size: 14px; }
.files .mp-body p { padding: 12px; border: 1px solid var(--border); border-radius: 10px; color: var(--muted); }
.files .mp-body :is(img, .mp-broken) { margin-bottom: 12px; vertical-align: top; }
.files .mp-body a:last-child { display: block; margin-block: -12px; padding-block: 12px; text-decoration: none; }
.params {
  display: grid; grid-template-columns: fit-content(40%) 1fr; gap: 8px 16px;
  margin: 24px 0 0; padding: 12px 16px; border-radius: 10px; background: var(--ground); font-size: 14px;
}
.params dt { color: var(--muted); }
.params dd { margin: 0; white-space: pre-wrap; }
.open {
  display: block; margin-top: 24px; padding: 12px 16px; border-radius: 10px;
  background: var(--accent); color: var(--onAccent); font-weight: 600; text-align: center; text-decoration: none;
}
.open:active { opacity: 0.8; }
main > .alert { margin-top: 16px; padding: 12px 16px; border-radius: 12px; color: var(--danger); background: var(--dangerTint); }
main > .alert.acknowledged, main > .alert.snoozed { color: var(--warning); background: var(--warningTint); }
main > .alert.question-open { color: var(--accent); background: var(--accentTint); }
main > .alert.question-expired { color: var(--muted); background: var(--subtle); }
main > .alert.resolved, main > .alert.question-answered { color: var(--success); background: var(--successTint); }
main > .alert p { flex: 1; margin: 0; font-size: 14px; }
main > .alert b { display: block; font-size: 16px; }
main > .alert .open { box-sizing: border-box; width: 100%; margin: 12px 0 4px; border: 0; font: inherit; font-weight: 600; cursor: pointer; }
.why { margin: 8px 0 0; color: var(--muted); }
body > footer { padding: 16px 16px 32px; color: var(--muted); font-size: 12px; text-align: center; }
@media (min-width: 760px) {
  main { max-width: 640px; margin: 32px auto 0; padding: 32px; border: 1px solid var(--border); border-radius: 12px; }
  .open { display: inline-block; padding-inline: 32px; }
  main > .alert { display: flex; align-items: center; gap: 16px; }
  main > .alert .open { width: auto; margin: 0; }
}`;
