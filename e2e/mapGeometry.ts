import { expect, type Locator, type Page } from '@playwright/test';

interface Pixel {
  x: number;
  y: number;
}

export async function centreOf(marker: Locator): Promise<Pixel> {
  const { x, y, width, height } = await marker.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectCentredOn(marker: Locator, { x, y }: Pixel) {
  const awayPx = async () => {
    const centre = await centreOf(marker);
    return Math.hypot(centre.x - x, centre.y - y);
  };
  await expect.poll(awayPx).toBeLessThan(1.5);
}

/** The corners of the line on the map, in the page's pixels. */
export async function linePixels(page: Page): Promise<Pixel[]> {
  const path = await page.getByTestId('map-line').getAttribute('d');
  const map = await page.getByTestId('map').boundingBox();
  return [...path.matchAll(/([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => ({
    x: map.x + Number(x),
    y: map.y + Number(y),
  }));
}
