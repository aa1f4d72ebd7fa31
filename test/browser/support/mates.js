import { cityDay } from '@kinbite/rules/cityTime';
import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { button, field, textsInOrder } from './controls.js';

export const getTableCards = (page) => page.getByTestId('table-card').filter({ visible: true });

/** Returns the city's date, as YYYY-MM-DD, `dayOffset` days from now. */
export const getCityDate = (kinbite, dayOffset) => cityDay(dayjs().add(dayOffset, 'day'), kinbite.server.city.timeZone);

export async function sendMessage(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** Waits until the chat shows exactly `expectedTexts`, all acknowledged by the server. */
export async function expectMessages(page, expectedTexts) {
  await expect.poll(() => textsInOrder(page.getByTestId('message'))).toEqual(expectedTexts);
  await expect(page.getByText('Sending…')).toHaveCount(0);
}
