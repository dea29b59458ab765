import type { Locator, Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Plug } from './fakeWebSerial';

const [{ text: FAKE_WEB_SERIAL }] = buildSync({
  entryPoints: ['testkit/browser/fakeWebSerial.ts'],
  bundle: true,
  write: false,
}).outputFiles;

/** The web build in a page, driven as a user drives it, with the stand-in on its serial port. */
export class AppPage {
  /** Console errors, uncaught errors and requests to other hosts. */
  readonly problems: string[] = [];

  constructor(readonly page: Page) {}

  async open(url: string): Promise<void> {
    const { page, problems } = this;
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    await page.context().route(
      (address) => !address.href.startsWith(url),
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.addInitScript(FAKE_WEB_SERIAL);
    await page.goto(url);
    await this.control('Spectrum').waitFor();
  }

  control(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  /** Plugs an analyzer in, and waits for its first whole frame. */
  async plug(plug: Plug, speed = 1): Promise<void> {
    await this.page.evaluate(
      ([what, factor]) => {
        window.socket.speed = factor;
        window.socket.plug(what);
      },
      [plug, speed] as const,
    );
    await this.wholeFrame();
  }

  async wholeFrame(): Promise<void> {
    await this.page.getByTestId('strip').first().waitFor({ state: 'attached' });
  }

  /** Types into Scan settings, by label, taps any controls, and applies. */
  async apply(typed: Record<string, string>, ...taps: string[]): Promise<void> {
    await this.control('Settings').click();
    for (const [label, text] of Object.entries(typed)) await this.control(label).fill(text);
    for (const label of taps) await this.control(label).click();
    await this.control('Apply').click();
  }

  /** Through the More menu, where the bar has no room for it. */
  async toggle(label: string): Promise<void> {
    if ((await this.control(label).count()) === 0) await this.control('More').tap();
    await this.control(label).tap();
  }

  async scan(startMhz: number, stopMhz: number): Promise<void> {
    await this.apply({ 'Start (MHz)': String(startMhz), 'Stop (MHz)': String(stopMhz) });
    await this.wholeFrame();
  }

  /** Taps the plot or the waterfall, at a share of its width. */
  async tap(view: 'Spectrum' | 'Waterfall', share: number): Promise<void> {
    const { x, y, width, height } = await boxOf(this.control(view));
    await this.page.touchscreen.tap(x + share * width, y + height / 3);
  }

  /** Two touches on one spot, 150 ms apart, whatever lies there by the second. */
  async doubleTap(target: Locator): Promise<void> {
    await target.tap({ trial: true });
    const { x, y, width, height } = await boxOf(target);
    for (const pauseMs of [150, 500]) {
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
      await this.page.waitForTimeout(pauseMs);
    }
  }

  /** Holds the first marker's label, and drags it by a share of the axis. */
  async dragMarker(
    share: number,
    during = (move: () => Promise<void>): Promise<unknown> => move(),
  ): Promise<void> {
    const { mouse } = this.page;
    const { width } = await boxOf(this.control('Spectrum'));
    const label = await boxOf(this.page.getByTestId('marker-label').first());
    const [x, y] = [label.x + label.width / 2, label.y + label.height / 2];
    await mouse.move(x, y);
    await mouse.down();
    await this.page.waitForTimeout(700);
    await during(() => mouse.move(x + share * width, y, { steps: 10 }));
    await mouse.up();
  }
}

export async function boxOf(
  element: Locator,
): Promise<Record<'x' | 'y' | 'width' | 'height', number>> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on screen`);
  return box;
}
