import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from './api';

import { Card, Icon, Row, SectionTitle, Sheet, Text } from '@/components';
import { toLocalDate } from '@/lib/calendarDates';
import { formatDate, formatTime } from '@/lib/dates';

type Remark = ImportReport['remarks'][number];

const SKIPPED_REASONS: Remark['reason'][] = [
  'cancelled',
  'invalid_dates',
  'not_an_event',
  'duplicate',
  'not_editable',
  'no_upcoming_occurrence',
];

/** Such as "12 new · 3 updated". */
export function describeCounts(report: ImportReport, t: TFunction): string {
  const parts = (['created', 'updated', 'unchanged', 'deleted'] as const)
    .filter((kind) => report[`${kind}_count`] > 0)
    .map((kind) => t(`transfer.import.counts.${kind}`, { count: report[`${kind}_count`] }));
  return parts.join(' · ') || t('transfer.import.noEvents');
}

function describeStart({ start_at, start_date }: ImportReport['events'][number]): string {
  const start = start_date ? toLocalDate(start_date) : new Date(start_at ?? 0);
  const date = formatDate(start, 'withYear');
  return start_date ? date : `${date} · ${formatTime(start)}`;
}

export function EventSample({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const otherCount = report.created_count + report.updated_count - report.events.length;
  if (report.events.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('transfer.import.preview')} />
      <Card>
        {report.events.map((event, index) => (
          <Row
            key={index}
            title={event.title}
            detail={describeStart(event)}
            value={event.recurrence === 'none' ? undefined : t('transfer.import.repeats')}
          />
        ))}
      </Card>
      {otherCount > 0 && (
        <Text variant="detail" color="secondaryText" isCentered>
          {t('transfer.import.andMore', { number: otherCount })}
        </Text>
      )}
    </>
  );
}

/** One row per reason. A row opens the titles of the entries that it is about. */
export function RemarkList({ remarks }: { remarks: Remark[] }) {
  const { t } = useTranslation();
  const [openRemark, setOpenRemark] = useState<Remark | null>(null);
  if (remarks.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('transfer.import.remarksTitle')} />
      <Card>
        {remarks.map((remark) => (
          <Row
            key={remark.reason}
            title={t(`transfer.import.reasons.${remark.reason}`)}
            detail={remark.titles.slice(0, 2).join(', ') + (remark.count > 2 ? ', …' : '')}
            value={String(remark.count)}
            leading={
              SKIPPED_REASONS.includes(remark.reason) ? (
                <Icon name="remove-circle-outline" color="rewards" />
              ) : (
                <Icon name="information-circle-outline" color="calendar" />
              )
            }
            hasChevron
            onPress={() => setOpenRemark(remark)}
          />
        ))}
      </Card>
      {openRemark && (
        <Sheet
          title={t(`transfer.import.reasons.${openRemark.reason}`)}
          onClose={() => setOpenRemark(null)}
        >
          <Card>
            {openRemark.titles.map((title, index) => (
              <Row key={index} title={title} />
            ))}
          </Card>
          {openRemark.count > openRemark.titles.length && (
            <Text variant="detail" color="secondaryText" isCentered>
              {t('transfer.import.andMore', {
                number: openRemark.count - openRemark.titles.length,
              })}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
