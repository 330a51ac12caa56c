import { useTranslation } from 'react-i18next';

import { PointsBadge } from './PointsBadge';
import type { HistoryEntry } from './selectors';

import { type IconName, IconTile, Row } from '@/components';
import { formatRelativeDay } from '@/lib/dates';
import type { ColorName } from '@/theme';

const ICONS: Record<HistoryEntry['kind'], { name: IconName; color: ColorName }> = {
  task: { name: 'checkmark-circle', color: 'tasks' },
  task_reversal: { name: 'arrow-undo', color: 'secondaryText' },
  routine: { name: 'repeat', color: 'routines' },
  redemption: { name: 'gift', color: 'rewards' },
  rejection: { name: 'gift-outline', color: 'secondaryText' },
  adjustment: { name: 'sparkles', color: 'members' },
};

export function HistoryRow({ entry, now }: { entry: HistoryEntry; now: Date }) {
  const { t } = useTranslation();
  const day = formatRelativeDay(new Date(entry.timestamp), now);
  return (
    <Row
      title={entry.title}
      detail={`${t(`rewards.kinds.${entry.kind}`)} · ${day}`}
      recordId={entry.id}
      leading={<IconTile {...ICONS[entry.kind]} />}
      trailing={entry.amount !== 0 && <PointsBadge points={entry.amount} isChange />}
    />
  );
}
