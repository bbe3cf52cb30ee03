import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { chromiumArgs, chromiumPath } from './chromium.ts';

const FRAME = { width: 640, height: 480 };

/** The brightness of each pixel of a frame that has the picture in its middle, on white. Chromium decodes the PNG. */
const lumaOf = (page: Page, png: Buffer) =>
  page.evaluate(
    async ({ width, height, base64 }) => {
      const picture = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const scale = (0.6 * height) / Math.max(picture.width, picture.height);
      const [w, h] = [picture.width * scale, picture.height * scale];
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, width, height);
      canvas.drawImage(picture, (width - w) / 2, (height - h) / 2, w, h);
      const green = canvas.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1);
      return Uint8Array.from(green, (level) => 16 + (level * 219) / 255);
    },
    { ...FRAME, base64: png.toString('base64') },
  );

/**
 * A Chromium of its own at phone size, whose camera sees a picture of the test's choosing:
 *
 *     await using phone = await launchCameraPhone();
 *     await phone.pointAt(await qrCode.screenshot());
 *     await openApp({ page: phone.page });
 */
export async function launchCameraPhone({ allowsCamera = true } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'multipush-camera-'));
  const video = join(folder, 'view.y4m');
  const browser = await chromium.launch({
    executablePath: chromiumPath,
    args: [
      ...chromiumArgs,
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: allowsCamera ? ['camera'] : undefined,
  });
  const page = await context.newPage();

  return {
    page,

    /** Chromium reads the file when the camera starts, so call this before opening the scanner. */
    async pointAt(png: Buffer) {
      const luma = await lumaOf(page, png);
      const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
      await writeFile(video, [header, luma, Buffer.alloc(luma.length / 2, 128)]);
    },

    async [Symbol.asyncDispose]() {
      await browser.close();
      await rm(folder, { recursive: true });
    },
  };
}
