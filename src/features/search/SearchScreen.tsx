import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { presentResult, RESULT_STYLES } from './presentResult';
import { prepareIndex, searchRecords, type SearchResult } from './searchIndex';

import { EmptyState, GroupedList, IconTile, Row, Screen, SearchField } from '@/components';
import { joinDetails } from '@/lib/details';
import { openDestination } from '@/lib/navigation';
import { useReplicaState } from '@/store/records';

const MAX_DETAIL_LENGTH = 90;

function getResultKey({ record }: SearchResult): string {
  return record.id;
}

export function SearchScreen() {
  const { t } = useTranslation();
  const tables = useReplicaState((state) => state.tables);
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  useEffect(() => prepareIndex(tables), [tables]);

  const sections = useMemo(
    () =>
      searchRecords(tables, query).map(({ collection, matchCount, results }) => {
        const count =
          matchCount > results.length
            ? t('common.progress', { done: results.length, total: matchCount })
            : matchCount;
        const title = `${t(`search.groups.${collection}`)} · ${count}`;
        return { key: collection, header: { title, isQuiet: true }, items: results };
      }),
    [tables, query, t],
  );

  function renderResult(result: SearchResult) {
    const { title, details = [], destination } = presentResult(result, tables, t);
    const characters = [...joinDetails(...details).replace(/\s+/g, ' ')];
    const ellipsis = characters.length > MAX_DETAIL_LENGTH ? '…' : '';
    const { icon, color } = RESULT_STYLES[result.collection];
    return (
      <Row
        title={title}
        detail={characters.slice(0, MAX_DETAIL_LENGTH).join('') + ellipsis}
        leading={<IconTile name={icon} color={color} />}
        onPress={() => openDestination(destination)}
      />
    );
  }

  return (
    <Screen
      title={t('search.title')}
      isScrollable={false}
      header={
        <SearchField
          autoFocus
          label={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <GroupedList
        sections={sections}
        getKey={getResultKey}
        renderItem={renderResult}
        empty={
          <EmptyState
            icon="search-outline"
            title={query ? t('search.noResults', { query }) : t('search.emptyTitle')}
            message={t(query ? 'search.noResultsMessage' : 'search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
