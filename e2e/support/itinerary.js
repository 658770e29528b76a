import { expect } from './fixtures.js';

export const stopRow = (page, title) => page.getByTestId('stop').filter({ hasText: title, visible: true });

export const mapPins = (page) =>
  page
    .locator('iframe:visible')
    .contentFrame()
    .getByRole('button', { name: /^\d+\. / });

const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Drags a stop by its handle onto `target`. `midway` runs while it is held. */
export async function dragStop(page, title, target, midway) {
  const [x, y] = await centreOf(stopRow(page, title).getByTestId('drag-handle'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 12, { steps: 4 });
  await midway?.();
  await page.mouse.move(x, (await centreOf(target))[1], { steps: 12 });
  await page.mouse.up();
}

/** Waits until the list shows these day headings and stop titles, in this order. */
export const expectItinerary = (page, lines) =>
  expect(page.getByTestId(/^(day|stop)$/).filter({ visible: true })).toContainText(lines);
