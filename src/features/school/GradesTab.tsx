import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyTab } from './EmptyTab';
import { TrendChart } from './TrendChart';
import { groupGrades, type SubjectGrades } from './grades';
import { useChildRecords, useSubjects } from './hooks';
import { getSubjectAccent } from './subjects';
import type { Grade, SchoolTabProps } from './types';

import { Badge, getRecordId, GroupedList, Row, SwipeToDelete, Text } from '@/components';
import { toLocalDate } from '@/lib/calendarDates';
import { formatDate } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { type AccentName, radius, spacing, useTheme } from '@/theme';

const MAX_CHART_VALUE_COUNT = 8;

export function GradesTab(props: SchoolTabProps) {
  const grades = useChildRecords('grades', props.childId);
  const subjects = useSubjects(props.childId);
  const sections = useMemo(
    () =>
      groupGrades(grades).map(({ subject, grades: items, statistics }) => ({
        key: subject,
        header: {
          title: subject,
          trailing: statistics && (
            <Statistics statistics={statistics} accent={getSubjectAccent(subjects, subject)} />
          ),
        },
        items,
      })),
    [grades, subjects],
  );
  return (
    <GroupedList
      sections={sections}
      getKey={getRecordId}
      renderItem={(grade) => (
        <GradeRow
          grade={grade}
          accent={getSubjectAccent(subjects, grade.subject)}
          canEdit={props.canEdit}
        />
      )}
      empty={<EmptyTab tab="grades" {...props} />}
    />
  );
}

function Statistics(props: {
  statistics: NonNullable<SubjectGrades['statistics']>;
  accent: AccentName;
}) {
  const { statistics, accent } = props;
  const { t, i18n } = useTranslation();
  const formatNumber = (value: number) =>
    value.toLocaleString(i18n.language, { maximumFractionDigits: 2 });
  const values = statistics.values.slice(-MAX_CHART_VALUE_COUNT);
  const label = t('school.grades.trend', { values: values.map(formatNumber).join('; ') });
  return (
    <>
      {values.length > 1 && <TrendChart values={values} label={label} color={accent} />}
      <Badge
        label={t('school.grades.average', { value: formatNumber(statistics.average) })}
        color={accent}
      />
    </>
  );
}

const GradeRow = memo(function GradeRow(props: {
  grade: Grade;
  accent: AccentName;
  canEdit: boolean;
}) {
  const { grade, accent, canEdit } = props;
  const { tints } = useTheme();
  const date = formatDate(toLocalDate(grade.graded_on), 'withYear');
  const params = { childId: grade.child_id, recordId: grade.id };
  const deleteGrade = () => deleteWithUndo('grades', grade.id, `${grade.subject} · ${grade.value}`);
  return (
    <SwipeToDelete recordId={grade.id} onDelete={canEdit ? deleteGrade : undefined}>
      <Row
        title={grade.note || date}
        detail={grade.note && date}
        recordId={grade.id}
        leading={
          <View style={[styles.value, { backgroundColor: tints[accent] }]}>
            <Text variant="row" color={accent} isCentered>
              {grade.value}
            </Text>
          </View>
        }
        onPress={canEdit ? () => openDestination({ name: 'GradeEditor', params }) : undefined}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  value: {
    minWidth: 48,
    maxWidth: '45%',
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    justifyContent: 'center',
  },
});
