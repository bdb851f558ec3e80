import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/ui/Stack';

const SEARCH_DEBOUNCE_MS = 250;

interface FilterBarProps {
  searchLabel: string;
  /** The `search` member of useListParams. */
  search: { value: string; onChange: (text: string) => void };
  /** FilterSelects and FilterChips. They move below the search field together. */
  children?: ReactNode;
}

/** Holds the typed text itself, so a keystroke does not render the table again. */
export function FilterBar({ searchLabel, search, children }: FilterBarProps): ReactElement {
  const [draftText, setDraftText] = useState<string | null>(null);
  const commitSearch = useEffectEvent((text: string) => {
    search.onChange(text);
    setDraftText(null);
  });

  useEffect(() => {
    if (draftText === null) {
      return;
    }
    const timer = setTimeout(() => commitSearch(draftText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draftText]);

  return (
    <Row wrap align="flex-end">
      <SearchField
        label={searchLabel}
        value={draftText ?? search.value}
        onChangeText={setDraftText}
        style={styles.search}
      />
      {children !== undefined && (
        <Row wrap style={styles.filters}>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  filters: { flexShrink: 1 },
});
