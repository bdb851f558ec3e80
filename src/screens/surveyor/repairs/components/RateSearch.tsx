import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RateItemSummary } from '@/api';
import { SearchField } from '@/components/forms/SearchField';
import { contentColumn } from '@/components/layout/ScreenBody';
import { LiveText } from '@/components/ui/LiveText';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView, NoMatchView } from '@/components/ui/StateViews';
import type { RateSearchResult, StoredRateSet } from '@/core/database/rateTables';
import { formatCount } from '@/domain/formatting';
import { useRateSearch } from '@/hooks/surveyor/deviceQueries';
import { space } from '@/theme/tokens';

import { RateItemRow } from './RateItemRow';
import { RecordList } from '../../records/components/RecordList';

export interface RateSearchProps {
  rateSet: StoredRateSet;
  query: string;
  onQueryChange: (query: string) => void;
  onSelect: (item: RateItemSummary) => void;
}

function describeMatches({ items, matchCount }: RateSearchResult, rateSetName: string): string {
  const matches = `${formatCount(matchCount, 'match', 'matches')} in ${rateSetName}`;
  return matchCount > items.length ? `First ${items.length} of ${matches}` : matches;
}

export function RateSearch({
  rateSet,
  query,
  onQueryChange,
  onSelect,
}: RateSearchProps): ReactElement {
  const search = useRateSearch(rateSet.id, query);
  const isBlank = query.trim() === '';
  const emptyView =
    isBlank || search.isPlaceholderData ? (
      <EmptyView
        icon="text-search"
        title={`Search ${rateSet.name}`}
        message="Type a code, or a few words in any order. Items that you use will be listed here."
      />
    ) : (
      <NoMatchView searchText={query} clearLabel="Start again" onClear={() => onQueryChange('')} />
    );

  return (
    <>
      <SearchField
        label="Search rates"
        placeholder="Code or description"
        autoFocus
        value={query}
        onChangeText={onQueryChange}
        style={styles.searchField}
      />
      <QueryView query={search} skeleton={null}>
        {(result) => (
          <RecordList
            items={result.items}
            emptyView={emptyView}
            header={
              result.items.length > 0 ? (
                <LiveText tone="neutral" style={styles.resultCount}>
                  {isBlank ? 'Recently used' : describeMatches(result, rateSet.name)}
                </LiveText>
              ) : undefined
            }
            renderRow={(item) => <RateItemRow item={item} query={query} onSelect={onSelect} />}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { ...contentColumn, paddingTop: space.lg },
  resultCount: { marginBottom: space.sm },
});
