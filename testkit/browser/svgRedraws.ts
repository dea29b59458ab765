import type { Page } from '@playwright/test';

/**
 * What Android would redraw while `act` runs: for each change to the page, the device pixels of
 * every Svg that it touched. Changes that touch none are left out.
 */
export async function svgRedraws(page: Page, act: () => Promise<unknown>): Promise<number[][]> {
  await page.evaluate(`{
    const redraws = (window.svgRedraws = []);
    const svgsOf = ({ target, addedNodes }) =>
      [target.closest?.('svg') ?? target.parentElement?.closest('svg')].concat(
        [...addedNodes].flatMap((it) => (it.matches?.('svg') ? [it] : [...(it.querySelectorAll?.('svg') ?? [])])),
      );
    window.svgObserver = new MutationObserver((changes) => {
      const svgs = [...new Set(changes.flatMap(svgsOf))].filter(Boolean);
      const pixels = svgs.map((it) => it.getAttribute('width') * it.getAttribute('height') * devicePixelRatio ** 2);
      if (pixels.length > 0) redraws.push(pixels);
    });
    svgObserver.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  } undefined`);
  await act();
  return page.evaluate<number[][]>('svgObserver.disconnect(), svgRedraws');
}
