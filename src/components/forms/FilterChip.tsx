import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/theme/tokens';

interface FilterChipProps {
  label: string;
  onRemove: () => void;
}

export function FilterChip({ label, onRemove }: FilterChipProps): ReactElement {
  return (
    <Button
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      variant="outlined"
      icon="close"
      onPress={onRemove}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row-reverse', maxWidth: '100%', paddingHorizontal: space.md },
});
