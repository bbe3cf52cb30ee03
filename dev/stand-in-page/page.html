<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Multipush stand-ins</title>
  <link rel="stylesheet" href="palette.css" />
  <style>
    body {
      margin: 24px;
      font:
        15px/22px system-ui,
        sans-serif;
      color: var(--text);
      background: var(--ground);
    }
    main {
      display: grid;
      gap: 16px;
      grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
    }
    section {
      max-height: 360px;
      overflow: auto;
      padding: 16px;
      border-radius: 12px;
      background: var(--surface);
    }
    h1 {
      margin: 0;
      font-size: 24px;
    }
    h2 {
      display: flex;
      justify-content: space-between;
      margin: 0;
      font-size: 17px;
    }
    p,
    small {
      color: var(--muted);
      font-size: 13px;
      font-weight: normal;
    }
    section p {
      margin: 8px 0 4px;
    }
    pre {
      margin: 0;
      padding: 8px 12px;
      border-radius: 10px;
      font-size: 12px;
      line-height: 18px;
      white-space: pre-wrap;
      overflow-wrap: anywhere;
      background: var(--subtle);
    }
    iframe {
      width: 100%;
      height: 240px;
      border: 0;
      border-radius: 10px;
    }
    button {
      min-height: 44px;
      margin: 8px 8px 0 0;
      padding: 0 12px;
      border: 0;
      border-radius: 10px;
      font: 600 13px system-ui;
      cursor: pointer;
      color: var(--accent);
      background: var(--accentTint);
    }
  </style>
  <h1>Stand-ins</h1>
  <p>What each channel has received, newest first. The buttons play the other side of a binding.</p>
  <main></main>
  <script type="module">
    const main = document.querySelector('main');
    let shown;

    async function refresh() {
      const panels = await (await fetch('panels')).text();
      if (panels !== shown) main.innerHTML = shown = panels;
    }

    main.addEventListener('click', async ({ target }) => {
      if (!target.dataset.action) return;
      const answer = await fetch(`act?${new URLSearchParams(target.dataset)}`, { method: 'POST' });
      if (!answer.ok) alert(await answer.text());
      await refresh();
    });
    setInterval(refresh, 1000);
    await refresh();
  </script>
</html>
