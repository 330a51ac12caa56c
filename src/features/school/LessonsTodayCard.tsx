import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChildRecords, useSubjects } from './hooks';
import { getSubjectAccent } from './subjects';
import { getDayPeriods, getPeriodSlot } from './timetable';

import { Badge, Card, IconTile, Row } from '@/components';
import { formatClockTime } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecord } from '@/store/records';
import { spacing } from '@/theme';

/** Renders nothing when the child has no lessons today, or the viewer may not see them. */
export function LessonsTodayCard({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const isOwn = useCurrentMember().id === childId;
  const name = useRecord('members', childId)?.display_name;
  const subjects = useSubjects(childId);
  const { weekday } = useFamilyClock();
  const periods = getDayPeriods(useChildRecords('school-periods', childId), weekday);
  const [first, last] = [periods[0], periods[periods.length - 1]];
  if (!first || !last) return null;

  const times = [first.start_time, getPeriodSlot(last).end_time].map(formatClockTime);
  return (
    <Card>
      <Row
        title={isOwn ? t('school.today') : t('school.todayOf', { name })}
        detail={times.join(' – ')}
        leading={<IconTile name="school" color="school" />}
        hasChevron
        onPress={() => openDestination({ name: 'School', params: { childId } })}
      >
        <View style={styles.subjects}>
          {periods.map(({ id, subject }) => (
            <Badge key={id} label={subject} color={getSubjectAccent(subjects, subject)} />
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  subjects: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
