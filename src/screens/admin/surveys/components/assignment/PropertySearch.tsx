import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PropertySummary } from '@/api';
import { listPropertiesOptions } from '@/api/@tanstack/react-query.gen';
import { SearchField } from '@/components/forms/SearchField';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInteger, joinDetails } from '@/domain/formatting';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { palette, radii } from '@/theme/tokens';

const RESULT_LIMIT = 5;

function describeProperty({ postcode, reference, propertyType }: PropertySummary): string {
  return joinDetails(postcode, reference, PROPERTY_TYPE_LABELS[propertyType]);
}

interface SearchResultsProps {
  search: string;
  onSelect: (property: PropertySummary) => void;
}

function SearchResults({ search, onSelect }: SearchResultsProps): ReactElement {
  const client = useApiClient();
  const query = useQuery({
    ...listPropertiesOptions({ client, query: { search, pageSize: RESULT_LIMIT } }),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={1} />}>
      {({ items, totalCount }) => (
        <>
          <View style={styles.results}>
            {items.map((property) => (
              <ListRow
                key={property.id}
                icon="map-marker"
                iconTone="primary"
                title={property.address}
                subtitle={describeProperty(property)}
                hasChevron={false}
                onPress={() => onSelect(property)}
              />
            ))}
          </View>
          <Text tone="neutral" aria-live="polite">
            {totalCount === 0 && `No property matches “${search}”.`}
            {totalCount > items.length &&
              `${formatInteger(totalCount - items.length)} more. Keep typing to narrow the list.`}
          </Text>
        </>
      )}
    </QueryView>
  );
}

interface PropertySearchProps {
  error?: string;
  /** Receives an empty string when the text is edited after a selection. */
  onChange: (propertyId: string) => void;
}

export function PropertySearch({ error, onChange }: PropertySearchProps): ReactElement {
  const [search, setSearch] = useState('');
  const [selectedProperty, setSelectedProperty] = useState<PropertySummary>();

  function changeSearch(text: string): void {
    setSearch(text);
    setSelectedProperty(undefined);
    onChange('');
  }

  function selectProperty(property: PropertySummary): void {
    Keyboard.dismiss();
    setSelectedProperty(property);
    onChange(property.id);
  }

  return (
    <Stack gap="xs">
      <SearchField
        autoFocus
        isLabelHidden={false}
        label="Property"
        placeholder="Address, postcode or reference"
        icon={selectedProperty ? 'map-marker-check' : 'magnify'}
        value={selectedProperty?.address ?? search}
        hint={selectedProperty && describeProperty(selectedProperty)}
        error={error}
        onChangeText={changeSearch}
      />
      {!selectedProperty && search.trim() !== '' && (
        <SearchResults search={search} onSelect={selectProperty} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  results: { borderRadius: radii.control, backgroundColor: palette.openForm, overflow: 'hidden' },
});
