import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { addCalendarDays, getInstant, getWallClock } from '../../src/lib/calendarDates';

import { callAs, type TestFamily } from './family';

const TIME_ZONE = 'Europe/Berlin';

export function getDate(dayOffset: number): string {
  return addCalendarDays(getWallClock(new Date(), TIME_ZONE).date, dayOffset);
}

/** Creates an event from 16:00 to 17:00 as the parent, and returns its id. */
export async function postEvent(
  family: TestFamily,
  title: string,
  date: string,
  fields: object = {},
): Promise<string> {
  const id = randomUUID();
  const start_at = getInstant(date, '16:00', TIME_ZONE);
  const end_at = getInstant(date, '17:00', TIME_ZONE);
  await callAs(family, 'parent', 'POST', 'events', { id, title, start_at, end_at, ...fields });
  return id;
}

/** The rows of the open view that contain text. */
export function getRows(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}
