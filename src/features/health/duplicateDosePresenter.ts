import { formatClockTime } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { NotificationPresenter } from '@/lib/feature';
import { getTable } from '@/lib/sync/records';

/** refId is the later dose log, which leaves the cache after 30 days. Its medication stays. */
export const duplicateDosePresenter: NotificationPresenter = {
  icon: 'warning',
  accent: 'health',
  describe({ refId, params, tables, t }) {
    const itemId = String(params.item_id);
    const item = getTable(tables, 'health-items').get(itemId);
    const member = item && getTable(tables, 'members').get(item.member_id);
    const log = getTable(tables, 'dose-logs').get(refId);
    const time = log?.scheduled_time.slice(0, 5);
    return {
      title: t('health.markedTwiceTitle'),
      detail: joinDetails(member?.display_name, item?.name, time && formatClockTime(time)),
      destination:
        log && time
          ? { name: 'Dose', params: { itemId, date: log.scheduled_date, time } }
          : { name: 'HealthItem', params: { itemId } },
    };
  },
};
