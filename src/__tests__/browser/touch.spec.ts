import { expect } from '@playwright/test';
import { boxOf } from '../../../testkit/browser/appPage';
import { svgRedraws } from '../../../testkit/browser/svgRedraws';
import { CROWDED_UHF } from '../../../testkit/scenes';
import { download, test } from './fixture';

const overlap = (a, b) =>
  a.x + 0.5 < b.x + b.width &&
  b.x + 0.5 < a.x + a.width &&
  a.y + 0.5 < b.y + b.height &&
  b.y + 0.5 < a.y + a.height;
const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((it) => it.getBoundingClientRect().toJSON()));

async function scanUhf(app, speed = 10) {
  await app.apply({}, 'UHF TV/mics');
  await app.plug({ personality: 'combo', air: CROWDED_UHF }, speed);
}

test("a double tap on an export's bin deletes that one, and Undo restores it", async ({
  app,
  page,
}) => {
  await app.plug({});
  await app.control('Export').click();
  for (const name of ['a', 'b', 'c']) {
    await app.control('File name').fill(name);
    await download(app);
  }
  const names = () =>
    page
      .getByTestId('past-export')
      .getByText(/\.csv$/)
      .allTextContents();
  await app.doubleTap(app.control('Delete c.csv'));
  expect(await names()).toEqual(['b.csv', 'a.csv']);
  await expect(page.getByTestId('toast')).toContainText('Deleted c.csv');
  await page.getByText('Undo').click();
  await expect.poll(names).toEqual(['c.csv', 'b.csv', 'a.csv']);
});

test('a second tap does not reach what the first brought up', async ({ app, page }) => {
  await app.plug({});
  const markers = page.getByTestId('marker-label');
  await app.doubleTap(app.control('Export'));
  await expect(page.getByText(/^None yet/)).toBeVisible();
  await app.doubleTap(app.control('Export CSV'));
  await expect(page.getByTestId('past-export')).toHaveCount(1);
  await app.doubleTap(app.control('Close'));
  await app.doubleTap(app.control('Settings'));
  await app.doubleTap(app.control('Apply'));
  await expect(page.getByText('Sort by').or(page.getByRole('dialog'))).toHaveCount(0);
  await app.doubleTap(app.control('Peak table'));
  await app.doubleTap(app.control('Close'));
  await expect(page.getByText('Sort by').or(page.getByRole('dialog'))).toHaveCount(0);

  await app.tap('Spectrum', 0.3);
  const { x, y } = await boxOf(markers);
  await app.doubleTap(markers);
  await expect(markers).toHaveCount(0);
  for (const pauseMs of [150, 500]) {
    await page.touchscreen.tap(x + 50, y + 20);
    await page.waitForTimeout(pauseMs);
  }
  await expect(markers).toHaveCount(1);
});

test('at 640x360 a toast covers no control, in a sheet or on the chart', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.plug({});
  await app.tap('Spectrum', 0.5);
  const expectClear = async (scope) => {
    await page.waitForTimeout(400);
    const toast = await boxOf(page.getByTestId('toast'));
    const covered = await scope
      .locator('[role=button], [role=radio], [role=switch], input')
      .evaluateAll((all) =>
        all
          .filter((it) => !it.closest('[data-testid=toast]'))
          .map((it) => ({
            ...it.getBoundingClientRect().toJSON(),
            isScrolled: it.closest('[data-testid=form]') !== null,
          })),
      );
    // What has scrolled up out of the form lies behind the header anyway.
    const formTop = (await boxesOf(page.getByTestId('form')))[0]?.y ?? Infinity;
    expect(toast.y + toast.height).toBeLessThanOrEqual(formTop);
    expect(covered.filter((it) => !it.isScrolled && overlap(it, toast))).toEqual([]);
  };
  await app.control('Settings').tap();
  await app.control('Reset max hold').tap();
  await expectClear(page.getByRole('dialog'));
  await app.control('Cancel').tap();
  await expectClear(page);
});

for (const [width, height] of [
  [640, 360],
  [915, 412],
  [1280, 800],
]) {
  test(`at ${width}x${height} nothing overprints on a crowded band with every layer and four markers`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await scanUhf(app);
    for (const label of ['Max hold', 'Density']) await app.toggle(label);
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
    for (const share of [0.165, 0.25, 0.62, 0.8]) await app.tap('Spectrum', share);
    // The strongest carriers now pass the top of the plot.
    await app.apply({ 'Top (dBm)': '-55' });
    await page.waitForTimeout(6000);
    await app.control('Pause').tap();
    await page.waitForTimeout(600);

    const plot = await boxOf(app.control('Spectrum'));
    const paths = await page
      .locator('[data-testid^=flags-]')
      .evaluateAll((all) => all.map((it) => it.getAttribute('d')).join(''));
    const flags = [...paths.matchAll(/M([\d.]+) (\d+)/g)].map(([, x, y]) => ({
      x: plot.x + Number(x) - 4.5,
      y: plot.y + Number(y) - 7,
      width: 9,
      height: 7,
    }));
    const names = await boxesOf(page.getByTestId('peak-name'));
    const status = await boxesOf(page.getByTestId('status-line').locator('> *'));
    const words = [...names, ...status, ...(await boxesOf(page.getByTestId('marker-label')))];
    const lines = (await boxesOf(page.getByTestId('marker-lines'))).map((it) => ({
      ...it,
      x: it.x - 1,
      width: 2,
    }));
    const counts = await page.getByTestId('traces').locator('text').allTextContents();
    const flagged = counts.reduce((sum, it) => sum + Number(it) - 1, flags.length);
    expect([flagged, names.length > 2, status.length, lines.length]).toEqual([20, true, 3, 4]);
    const all = [...flags, ...words];
    expect(all.filter((a) => all.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    expect(words.filter((a) => lines.some((b) => overlap(a, b)))).toEqual([]);
  });
}

test('over a keyboard, the focused field, its message and Apply all stay in view', async ({
  app,
  page,
}) => {
  await app.plug({});
  await app.control('Settings').tap();
  for (const [label, text] of [
    ['Stop (MHz)', '5000'],
    ['Smoothing window', '4'],
    ['Waterfall depth (rows)', '7'],
  ]) {
    await page.setViewportSize({ width: 640, height: 360 });
    await app.control(label).tap();
    // A header and 70 dp of form.
    await page.setViewportSize({ width: 640, height: 122 });
    const sound = await app.control(label).inputValue();
    await app.control(label).fill(text);
    for (const part of [
      app.control(label),
      page.getByText(/^(Must be|Use an? )/),
      app.control('Apply'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    await app.control(label).fill(sound);
  }
});

test('a sub-band redraws the plot once and nothing else, and a drag redraws nothing', async ({
  app,
  page,
}) => {
  await scanUhf(app, 3);
  for (const label of ['Max hold', 'Density']) await app.toggle(label);
  await app.tap('Spectrum', 0.3);
  await page.waitForTimeout(500);
  const redraws = await svgRedraws(page, () => page.waitForTimeout(4000));
  const { width, height } = await boxOf(app.control('Spectrum'));
  // The end of a frame also draws a row, and perhaps density.
  const ofSubBands = redraws.filter((svgs) => svgs.length === 1);
  expect([ofSubBands.length > 10, redraws.length - ofSubBands.length <= 5]).toEqual([true, true]);
  expect(Math.max(...ofSubBands.flat())).toBeLessThanOrEqual(width * height);

  await app.control('Pause').tap();
  await page.waitForTimeout(2500);
  const label = await page.getByTestId('marker-label').getAttribute('aria-label');
  await app.dragMarker(0.3, async (move) => expect(await svgRedraws(page, move)).toEqual([]));
  await expect(page.getByTestId('marker-label')).not.toHaveAttribute('aria-label', label);
});

test("a double tap on a sheet's backdrop only closes it", async ({ app, page }) => {
  await app.plug({});
  for (const [x, y] of [
    [52, 200],
    [895, 26],
  ]) {
    await app.control('Export').tap();
    await expect(page.getByText(/^None yet/)).toBeVisible();
    for (const pauseMs of [150, 600]) {
      await page.touchscreen.tap(x, y);
      await page.waitForTimeout(pauseMs);
    }
    await expect(page.getByTestId('marker-label').or(page.getByRole('dialog'))).toHaveCount(0);
  }
});

test('at 640x360 a notice over a scan is one line, which opens to its advice', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.plug({});
  for (const share of [0.1, 0.3, 0.6, 0.9]) await app.tap('Spectrum', share);
  await page.evaluate(() => window.socket.standIn.unplug());
  const [notice, waterfall] = [
    await boxOf(page.getByRole('alert')),
    await boxOf(app.control('Waterfall')),
  ];
  expect(notice.y - waterfall.y).toBeGreaterThan(30);
  await expect(page.getByText(/500 kbps/)).toHaveCount(0);
  const marked = await page.getByTestId('marker-label').allTextContents();
  await page.getByText(/^Connect the analyzer/).tap();
  await expect(page.getByText(/500 kbps/)).toBeVisible();
  expect(await page.getByTestId('marker-label').allTextContents()).toEqual(marked);
});

test('a long file name leaves Undo inside its toast', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.plug({});
  await app.control('Export').tap();
  await app.control('File name').fill('W'.repeat(76));
  await download(app);
  await page.getByLabel(/^Delete W/).tap();
  await page.waitForTimeout(400);
  const [toast, dismiss] = [
    await boxOf(page.getByTestId('toast')),
    await boxOf(app.control('Dismiss')),
  ];
  expect(dismiss.x + dismiss.width).toBeLessThanOrEqual(toast.x + toast.width);
  await page.getByText('Undo').tap();
  await expect(page.getByTestId('past-export')).toHaveCount(1);
});

test('a mouse wheel reaches the last of 40 exports', async ({ app, page }) => {
  await page.evaluate(() => {
    for (let file = 10; file < 50; file++)
      localStorage.setItem(`rf-spectrum-companion/exports/${file}.csv`, '470.0,-100.0\n');
  });
  await page.reload();
  await app.plug({});
  await app.control('Export').click();
  await page.getByTestId('past-export').first().hover();
  const seen = new Set();
  for (let turn = 0; turn < 40; turn++) {
    await page.mouse.wheel(0, 240);
    await page.waitForTimeout(turn % 4 ? 30 : 200);
    for (const name of await page
      .getByTestId('past-export')
      .getByText(/\.csv$/)
      .allTextContents())
      seen.add(name);
  }
  expect(seen.size).toBe(40);
});
