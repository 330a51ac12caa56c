import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateFamily } from './requests';
import { describeTimeZone, filterTimeZones } from './timeZones';

import {
  EmptyState,
  ErrorState,
  GroupedList,
  Icon,
  Row,
  Screen,
  SearchField,
  Skeleton,
  Text,
} from '@/components';
import { callApi } from '@/lib/api/client';
import { getPhoneTimeZone } from '@/lib/dates';
import { useOnlineAction } from '@/store/onlineAction';
import { useFamily } from '@/store/records';

/** The names come from the server, which validates them: Hermes cannot list time zones. */
function useTimeZoneNames() {
  const [result, setResult] = useState<{ names?: string[]; error?: unknown } | null>(null);
  const isLoading = result === null;
  useEffect(() => {
    if (isLoading)
      callApi('get', '/api/v1/time-zones').then(setResult, (error) => setResult({ error }));
  }, [isLoading]);
  return { ...result, reload: () => setResult(null) };
}

export function FamilyTimeZoneScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const { names, error, reload } = useTimeZoneNames();
  const [query, setQuery] = useState('');
  const suggestedNames = [...new Set([family.time_zone, getPhoneTimeZone()])];

  const selection = useOnlineAction(async (time_zone: string) => {
    if (time_zone !== family.time_zone) await updateFamily({ time_zone });
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderZone(name: string) {
    const { city, region } = describeTimeZone(name);
    return (
      <Row
        title={city}
        detail={name === getPhoneTimeZone() ? t('members.family.phoneTimeZone') : region}
        trailing={name === family.time_zone && <Icon name="checkmark-circle" color="primary" />}
        onPress={() => selection.run(name)}
      />
    );
  }

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={reload} />;
    if (!names) return <Skeleton />;
    return <EmptyState icon="search-outline" title={t('members.family.noTimeZone')} />;
  }

  const sections = names && [
    { key: 'suggested', items: query === '' ? suggestedNames : [] },
    { key: 'all', items: filterTimeZones(names, query) },
  ];
  return (
    <Screen
      title={t('members.family.timeZone')}
      isScrollable={false}
      header={
        <SearchField
          label={t('members.family.searchTimeZone')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <GroupedList
        sections={sections ?? []}
        getKey={String}
        renderItem={renderZone}
        header={
          <Text variant="detail" color="secondaryText">
            {t('members.family.timeZoneNote')}
          </Text>
        }
        empty={renderPlaceholder()}
      />
    </Screen>
  );
}
