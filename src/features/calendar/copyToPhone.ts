import { buildDeviceEvents } from './deviceEvents';
import type { CalendarEvent } from './types';

import { i18n } from '@/i18n';
import { getServices } from '@/platform/services';
import { offerSettings } from '@/store/confirmation';
import { showToast } from '@/store/toast';

/** Copies event from its occurrence on date, and tells the user how it went. It never rejects. */
export async function copyToPhone(event: CalendarEvent, date: string): Promise<void> {
  const { deviceCalendar, crashReporter } = getServices();
  const { events, isLimited } = buildDeviceEvents(event, date);
  try {
    const result = await deviceCalendar.addEvents(events);
    if (result === 'added') showToast(i18n.t(`calendar.copy.${isLimited ? 'oneYear' : 'done'}`));
    else if (result === 'noCalendar') showToast(i18n.t('calendar.copy.noCalendar'));
    else
      await offerSettings(
        i18n.t('calendar.copy.deniedTitle'),
        i18n.t('calendar.copy.deniedMessage'),
      );
  } catch (error) {
    crashReporter.reportError(error);
    showToast(i18n.t('calendar.copy.failed'));
  }
}
