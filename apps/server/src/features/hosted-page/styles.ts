import { bodyStyles } from '@multipush/render';

/** In the colours of LOOK.md. Code sits on `ground`, on which the colours chosen for a body stay readable. */
export const pageStyles = `${bodyStyles}
:root {
  color-scheme: light dark;
  --ground: #eef3f4; --surface: #fff; --border: #d5e0e2; --text: #10262b; --muted: #4c646a;
  --accent: #0a6670; --on-accent: #fff;
  --warning: #80500a; --warning-tint: #fbf0d9; --danger: #ae2a22; --danger-tint: #fbe6e3;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0b1416; --surface: #142124; --border: #283c41; --text: #e6f0f1; --muted: #9bb1b6;
    --accent: #5cc8cf; --on-accent: #062326;
    --warning: #efbf68; --warning-tint: #372a10; --danger: #ff9a8f; --danger-tint: #3e1b18;
  }
}
html { background: var(--ground); color: var(--text); -webkit-text-size-adjust: 100%; }
body {
  margin: 0; overflow-wrap: anywhere;
  font: 16px/1.5 -apple-system, system-ui, 'Segoe UI', Roboto, 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif;
}
main { padding: 24px 16px; background: var(--surface); border-bottom: 1px solid var(--border); }
main > .mp-body { color: inherit; --mp-muted: var(--muted); --mp-subtle: var(--ground); --mp-border: var(--border); }
main > .mp-body:not(:empty) { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
main > header h1 { margin: 0; font-size: 24px; line-height: 1.25; }
main > header p { margin: 8px 0 0; color: var(--muted); font-size: 13px; font-variant-numeric: tabular-nums; }
.high, .urgent { margin-right: 8px; padding: 2px 8px; border-radius: 6px; font-size: 12px; font-weight: 600; }
.high { color: var(--warning); background: var(--warning-tint); }
.urgent { color: var(--danger); background: var(--danger-tint); }
.params {
  display: grid; grid-template-columns: fit-content(40%) 1fr; gap: 8px 16px;
  margin: 24px 0 0; padding: 12px 16px; border-radius: 10px; background: var(--ground); font-size: 14px;
}
.params dt { color: var(--muted); }
.params dd { margin: 0; white-space: pre-wrap; }
.open {
  display: block; margin-top: 24px; padding: 12px 32px; border-radius: 10px;
  background: var(--accent); color: var(--on-accent); font-weight: 600; text-align: center; text-decoration: none;
}
.open:active { opacity: 0.8; }
.why { margin: 8px 0 0; color: var(--muted); }
body > footer { padding: 16px 16px 32px; color: var(--muted); font-size: 12px; text-align: center; }
@media (min-width: 760px) {
  main { max-width: 640px; margin: 32px auto 0; padding: 32px; border: 1px solid var(--border); border-radius: 12px; }
  .open { display: inline-block; }
}`;
