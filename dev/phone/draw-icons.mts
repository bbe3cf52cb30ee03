import { fileURLToPath } from 'node:url';
import { logoMark, logoSvg } from '@multipush/client/logo';
import { palettes } from '@multipush/client/theme';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../../test/browser/chromium.ts';

const { accent, onAccent } = palettes.light;

/** Systems cut an icon to their own shape, so the mark keeps a margin. */
const square = (margin: number, background = 'none') =>
  `<svg viewBox="${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}" style="background:${background}">${logoMark(onAccent)}</svg>`;

const icons = [
  { file: 'assets/icon.png', size: 1024, svg: square(0, accent) },
  { file: 'assets/adaptive.png', size: 1024, svg: square(28) },
  { file: 'public/mark.png', size: 96, svg: square(-12) },
  { file: 'public/icon-192.png', size: 192, svg: logoSvg },
  { file: 'public/icon-512.png', size: 512, svg: logoSvg },
  { file: 'public/icon-maskable.png', size: 512, svg: square(6, accent) },
];

await using browser = await chromium.launch({ executablePath: chromiumPath });
const page = await browser.newPage();
for (const { file, size, svg } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0;display:grid">${svg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../../apps/mobile/${file}`, import.meta.url)),
    omitBackground: true,
  });
}
