import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportOptionsCard } from './ImportOptionsCard';
import { describeCounts, EventSample, RemarkList } from './ImportReportCards';
import { useCalendarImport } from './useCalendarImport';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { openDestination } from '@/lib/navigation';
import { isHouseholdAdult } from '@/lib/roles';
import { useCurrentMember } from '@/store/records';
import { createStyles, spacing } from '@/theme';

const SOURCE_ICONS = {
  google: 'logo-google',
  apple: 'logo-apple',
  outlook: 'logo-microsoft',
  school: 'school-outline',
} as const;

export function ImportCalendarScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const member = useCurrentMember();
  const { step, options, errorMessage, isBusy, updateOptions, chooseFile, confirmImport } =
    useCalendarImport();
  const title = t('transfer.import.title');
  const errorNotice = errorMessage && (
    <Notice icon="alert-circle-outline" color="error" message={errorMessage} />
  );

  if (!isHouseholdAdult(member)) {
    return (
      <Screen title={title}>
        <EmptyState icon="lock-closed-outline" title={t('transfer.import.notAllowed')} />
      </Screen>
    );
  }

  if (step.name === 'start') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="calendar-outline"
          color="calendar"
          title={t('transfer.import.heading')}
          message={t('transfer.import.intro')}
        />
        {errorNotice}
        <Button
          icon="document-outline"
          label={t('transfer.import.chooseFile')}
          isLoading={isBusy}
          onPress={chooseFile}
        />
        <SectionTitle title={t('transfer.import.sourcesTitle')} />
        <Card>
          {(['google', 'apple', 'outlook', 'school'] as const).map((source) => (
            <Row
              key={source}
              title={t(`transfer.import.sources.${source}`)}
              detail={t(`transfer.import.sourceSteps.${source}`)}
              leading={<IconTile name={SOURCE_ICONS[source]} color="calendar" />}
            />
          ))}
        </Card>
      </Screen>
    );
  }

  const { report } = step;
  if (step.name === 'done') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="checkmark-circle-outline"
          color="lists"
          title={t('transfer.import.doneTitle')}
          message={describeCounts(report, t)}
          action={{
            label: t('transfer.import.openCalendar'),
            onPress: () => openDestination({ name: 'Tabs', params: { screen: 'Calendar' } }),
          }}
        />
        <Button variant="plain" label={t('transfer.import.chooseAnother')} onPress={chooseFile} />
        <RemarkList remarks={report.remarks} />
      </Screen>
    );
  }

  const hasExisting = report.updated_count + report.unchanged_count > 0;
  const hasChanges = report.created_count + report.updated_count + report.deleted_count > 0;
  const canImport = hasChanges || options.applies_to_existing;
  return (
    <Screen
      title={title}
      footer={
        <View style={styles.footer}>
          {errorNotice}
          <Button
            label={t(canImport ? 'transfer.import.confirm' : 'transfer.import.nothingNew')}
            isDisabled={!canImport}
            isLoading={isBusy}
            onPress={confirmImport}
          />
        </View>
      }
    >
      <Card>
        <Row
          title={step.document.name}
          detail={describeCounts(report, t)}
          leading={<IconTile name="document-text-outline" color="calendar" />}
          trailingControl={
            <IconButton
              icon="folder-open-outline"
              variant="plain"
              label={t('transfer.import.chooseAnother')}
              onPress={chooseFile}
            />
          }
        />
      </Card>
      {(hasExisting || report.created_count > 0) && (
        <ImportOptionsCard options={options} hasExisting={hasExisting} onChange={updateOptions} />
      )}
      <RemarkList remarks={report.remarks} />
      <EventSample report={report} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
