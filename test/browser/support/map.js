import { expect } from '@playwright/test';
import sharp from 'sharp';

// The test browser renders WebGL in software.
const RENDER_TIMEOUT_MS = 30_000;
const BYTES_PER_PIXEL = 3;
// Less than the fill of one pin, and more than anti-aliasing produces by chance.
export const PIN_PIXEL_COUNT = 300;

export const getMap = (page) => page.getByTestId('map-canvas').filter({ visible: true }).last();

/** Returns the `openApp` options that grant location permission and set the device's position. */
export const mockPosition = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

/** Returns the query parameters of the page's latest GET /restaurants/nearby. */
export function getNearbyParams(page) {
  return page.evaluate(() => {
    const entry = performance.getEntriesByType('resource').findLast(({ name }) => name.includes('/nearby'));
    return entry ? Object.fromEntries(new URL(entry.name).searchParams) : {};
  });
}

export const expectSearchCentre = (page, { lat, lng }) =>
  expect.poll(() => getNearbyParams(page)).toMatchObject({ lat: String(lat), lng: String(lng) });

async function countPixels(page, hexColor) {
  await expect(getMap(page)).toHaveAttribute('aria-busy', 'false', { timeout: RENDER_TIMEOUT_MS });
  const screenshot = await getMap(page).screenshot({ timeout: RENDER_TIMEOUT_MS });
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const rgb = Number.parseInt(hexColor.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (pixels.readUIntBE(offset, BYTES_PER_PIXEL) === rgb) pixelCount++;
  }
  return pixelCount;
}

/** A canvas has no DOM to query, so its content is asserted by colour. */
export const expectMapColor = (page, hexColor, minPixelCount) =>
  expect.poll(() => countPixels(page, hexColor), { timeout: RENDER_TIMEOUT_MS }).toBeGreaterThan(minPixelCount);
