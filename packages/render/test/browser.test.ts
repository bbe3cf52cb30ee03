import { chromium } from '@playwright/test';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { chromiumPath } from '../../../test/browser/chromium.ts';
import { bodyScript, bodyStyles, parseBody, readFrameMessage, toDocument, toEmailHtml, toHtml } from '../src/index.ts';
import { html, markdown, seeded, sources, text } from './support.ts';

const palettes = {
  light: {
    text: '#1a1a1a',
    muted: '#666666',
    background: '#fbfaf8',
    subtle: '#efede8',
    border: '#dddddd',
    accent: '#0a58ca',
  },
  dark: {
    text: '#eeeeee',
    muted: '#aaaaaa',
    background: '#101214',
    subtle: '#22262a',
    border: '#444444',
    accent: '#8ab4f8',
  },
};

const asDocument = (body, scheme = 'light') =>
  toDocument(body, { scheme, colors: palettes[scheme], imageFailedLabel: 'Image unavailable' });

/** With no content policy, so that only the sanitiser stands between the body and the page. */
const asPage = (body) => `<!doctype html><style>html{color-scheme:light dark;background:Canvas}${bodyStyles}</style>
  <h1 id="title">Title</h1><div id="host">${toHtml(body)}</div><script>${bodyScript}</script>`;

const patiently = { timeout: 20_000 };

let browser;
beforeAll(async () => {
  browser = await chromium.launch({ executablePath: chromiumPath });
});
afterAll(() => browser.close());

async function show(content, colorScheme = 'light') {
  const page = await browser.newPage({ viewport: { width: 360, height: 640 }, colorScheme, offline: true });
  onTestFinished(() => page.close());
  const requests: string[] = [];
  await page.route('**/*', (route) => {
    requests.push(route.request().url());
    return route.abort();
  });
  await page.setContent(content);
  return { page, requests };
}

test.each([markdown, html])('nothing runs, submits, loads or leaves the frame (%o)', async (parse) => {
  const body = parse(`<script>window.ran = 1</script>
<img src="data:image/png;base64,AAAA" onerror="window.ran = 1"><svg onload="window.ran = 1"></svg>
<noscript><p title="</noscript><img src=x onerror='window.ran = 1'>"></p></noscript>
<meta http-equiv="refresh" content="0;url=https://example.com/go"><link rel="stylesheet" href="https://example.com/s.css">
<form action="https://example.com/submit"><input name="secret"><button>Send</button></form>
<p><a href="javascript:window.ran = 1" onclick="window.ran = 1">Press</a></p>
<ul><li><div><li></li></div></li></ul></div></div>
<div style="position:fixed;inset:0;margin-top:-200px;width:9999px;background:url(https://example.com/t.png)">Cover</div>`);
  const { page, requests } = await show(asPage(body));
  for (const label of ['Send', 'Press', 'Title']) await page.getByText(label, { exact: true }).click();

  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(requests).toEqual([]);
  expect(await page.locator('#host > .mp-body').innerText()).toContain('Cover');
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(360);
});

test('Chromium reads any sanitised body back with the same nesting', async () => {
  const fragments = (await fc.sample(sources, seeded)).map((source) => toHtml(parseBody(source)));
  const { page } = await show('');
  const readBack = await page.evaluate(
    (all) =>
      all.map((fragment) => new DOMParser().parseFromString(`<!doctype html>${fragment}`, 'text/html').body.innerHTML),
    fragments,
  );
  const tagsOf = (fragment) =>
    fragment
      .replace(/"[^"<>]*"/g, '')
      .match(/<\/?\w+/g)
      .join('');
  fragments.forEach((fragment, index) =>
    expect(tagsOf(readBack[index].replace(/ (?:title|href)="[^"]*"(?=[ >])/g, ''))).toBe(tagsOf(fragment)),
  );
});

/** Runs in the page: the WCAG contrast of each piece of text against what is painted behind it. */
function contrasts() {
  const luminance = (color) => {
    const [r, g, b] = color
      .match(/[\d.]+/g)
      .map((value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  };
  const behind = (element) => {
    const { backgroundColor } = getComputedStyle(element);
    return backgroundColor === 'rgba(0, 0, 0, 0)' ? behind(element.parentElement) : backgroundColor;
  };
  return [...document.querySelectorAll('.mp-body *')]
    .filter((element) => element.firstChild instanceof Text)
    .map((element) => luminance(getComputedStyle(element).color) / luminance(behind(element)))
    .map((ratio) => Math.max(ratio, 1 / ratio));
}

describe.each([asDocument, asPage])('%o', (wrap) => {
  test.each(['light', 'dark'])('any inline colours reach 4.5:1 in %s', async (scheme) => {
    const colors = [
      '',
      '#000',
      '#fff',
      '#777',
      'red',
      'navy',
      'yellow',
      'rgba(0,0,0,.4)',
      'hsl(120 60% 40%)',
      'transparent',
    ];
    const inside =
      'x <a href="https://example.com">a</a> <code>c</code> <mark>m</mark><blockquote>q</blockquote><table><tr><th>h</table>';
    const pairs = colors.flatMap((color) =>
      colors.map((fill) => `<div style="color:${color};background:${fill}">${inside}</div>`),
    );
    const body = html(`<p style="color:#000">a</p><p style="background:#fff">b</p>${pairs.join('')}`);
    const { page } = await show(wrap(body, scheme), scheme);

    const ratios = await page.evaluate(contrasts);
    expect(ratios).toHaveLength(602);
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('only a table or a code block scrolls sideways', async () => {
    const table = `${'| hostname '.repeat(8)}|\n${'|-'.repeat(8)}|\n${'| 数据库主节点 '.repeat(8)}|`;
    const wide = `<p style="white-space:nowrap;width:900px">${'word '.repeat(99)}</p>`;
    const { page } = await show(
      wrap(markdown(`${'y'.repeat(600)}\n${table}\n\n\`\`\`\n${'x'.repeat(600)}\n\`\`\`\n${wide}`)),
    );
    const overflowing = await page.evaluate(() =>
      [...document.querySelectorAll('*')]
        .filter((box) => box.scrollWidth > box.clientWidth + 1)
        .map((box) => box.firstElementChild?.tagName),
    );
    expect(overflowing).toEqual(['TABLE', 'CODE']);
  });

  test.each([markdown, text])('three lines show as three (%o)', async (parse) => {
    const { page } = await show(wrap(parse('cpu ok\ndisk ok\ndb down')));
    expect(await page.locator('.mp-body').innerText()).toBe('cpu ok\ndisk ok\ndb down');
  });

  test('a failed image becomes a placeholder', async () => {
    const { page } = await show(wrap(markdown('![CPU chart](https://example.com/c.png)')));
    expect(await page.locator('.mp-broken').innerText()).toBe(
      wrap === asPage ? 'CPU chart' : 'Image unavailable · CPU chart',
    );
  });
});

test('in a narrow mail, code wraps and a Chinese word in a table stays on one line', async () => {
  const table = `${'| 剩余空间 '.repeat(8)}|\n${'|-'.repeat(8)}|\n${'| 十八 '.repeat(8)}|`;
  const { page } = await show(toEmailHtml(markdown(`${table}\n\n    ${'word '.repeat(99)}`)));
  expect((await page.locator('thead').boundingBox()).height).toBeLessThan(50);
  expect(await page.locator('pre').evaluate((code) => code.scrollWidth - code.clientWidth)).toBe(0);
});

test("a task's box replaces its bullet, but not its number", async () => {
  const { page } = await show(asPage(markdown('- [x] done\n- plain\n\n1. [ ] first')));
  const markers = await page
    .locator('li')
    .evaluateAll((items) => items.map((item) => getComputedStyle(item).listStyleType));
  expect(markers).toEqual(['none', 'disc', 'decimal']);
});

describe('the document reports its height and pressed links', () => {
  const content = asDocument(markdown('<div style="height:300px">[Runbook](https://example.com/r)</div>'));
  const expected = [
    { type: 'height', height: 300 },
    { type: 'link', url: 'https://example.com/r' },
  ];
  const received = async (page) => (await page.evaluate('posted')).map(readFrameMessage);

  test('from a sandboxed frame', async () => {
    const { page, requests } = await show(
      '<script>posted = []; onmessage = (event) => posted.push(event.data)</script><iframe sandbox="allow-scripts"></iframe>',
    );
    await page.locator('iframe').evaluate((frame, srcdoc) => Object.assign(frame, { srcdoc }), content);
    await page.frameLocator('iframe').getByText('Runbook').click();
    await expect.poll(() => received(page), patiently).toEqual(expect.arrayContaining(expected));
    expect(requests).toEqual([]);
  });

  test("through a WebView's bridge", async () => {
    const { page } = await show(
      '<script>posted = []; ReactNativeWebView = { postMessage: (json) => posted.push(json) }</script>',
    );
    await page.setContent(content);
    await page.getByText('Runbook').click();
    await expect.poll(() => received(page), patiently).toEqual(expect.arrayContaining(expected));
  });
});
