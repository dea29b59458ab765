import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { AppPage } from '../../../testkit/browser/appPage';
import { serveBuild } from '../../../testkit/browser/serve';

/** Every test also requires that the page logged no error and asked no other host. */
export const test = base.extend({
  app: [
    async ({ page }, run) => {
      const site = await serveBuild();
      const app = new AppPage(page);
      await app.open(site.url);
      await run(app);
      site.close();
      expect(app.problems).toEqual([]);
    },
    { auto: true },
  ],
});

export const chip = (page) => page.getByTestId('connection-chip');
export const pathOf = (page, testId) => page.getByTestId(testId).getAttribute('d');
export const axisTexts = (page) => page.getByTestId('axes').locator('text').allTextContents();

/** Taps Export CSV, and gives the download. */
export async function download(app) {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.control('Export CSV').click(),
  ]);
  const text = readFileSync(await file.path(), 'utf8');
  const rows = text
    .trimEnd()
    .split('\n')
    .map((line) => line.split(',').map(Number));
  return { name: file.suggestedFilename(), text, rows };
}

/** The brightness of each pixel of a view, row by row, in the grey palette. */
export async function pixelsOf(app, label) {
  const png = (await app.control(label).screenshot()).toString('base64');
  return app.page
    .evaluate(async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (it) => it.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
      const red = (y) => Array.from({ length: width }, (_, x) => data[4 * (y * width + x)]);
      return JSON.stringify(Array.from({ length: height }, (_, y) => red(y)));
    }, png)
    .then(JSON.parse);
}
