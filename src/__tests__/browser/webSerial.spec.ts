import { expect } from '@playwright/test';
import { loadRecording, RECORDINGS_DIR } from '../../../testkit/recordings';
import { chip, download, pathOf, test } from './fixture';

test('a real recording goes through Web Serial to a drawn trace', async ({ app, page }) => {
  test.skip(!RECORDINGS_DIR, 'RECORDINGS_DIR is not set');
  const recording = loadRecording('sat137-carriers');
  await page.evaluate((it) => window.socket.play(it), recording);
  await expect(page.getByTestId('flags-high')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  expect((await pathOf(page, 'trace')).match(/[ML]/g)).toHaveLength(112);
  await app.control('Export').click();
  const { rows } = await download(app);
  expect(rows[11][0]).toBe(137.2875);
  expect(recording.sweepsDbm.map((sweep) => sweep[11])).toContain(rows[11][1]);
});

test('a tap on the chip asks for a port that has not been granted', async ({ page }) => {
  await page.evaluate(() => {
    window.socket.isGranted = false;
    window.socket.plug({});
  });
  await expect(chip(page)).toHaveText('No device');
  await chip(page).click();
  await expect(chip(page)).toHaveText('Connected WSUB1G+');
});

test('reading goes on after an overrun', async ({ app, page }) => {
  await app.plug({});
  await page.evaluate(() => window.socket.port.fail('BufferOverrunError'));
  await expect(page.getByTestId('strip').nth(1)).toBeAttached();
  await expect(chip(page)).toHaveText('Connected WSUB1G+');
});

test('settings outlast a reload', async ({ app, page }) => {
  await app.apply({ 'Start (MHz)': '87,5', 'Stop (MHz)': '108 MHz' });
  await page.reload();
  await expect(page.getByTestId('span-readout')).toHaveText('87.5–108 MHz');
});
