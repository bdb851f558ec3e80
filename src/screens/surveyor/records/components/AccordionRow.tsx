import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { palette, space } from '@/theme/tokens';

import { RevealRowContext } from './AccordionList';

interface AccordionRowProps {
  title: string;
  summary: string;
  /** Replaces the summary while the row is closed. */
  warning?: string;
  badge: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
  /** The form, which is mounted only while the row is open. */
  children: ReactNode;
}

/** Inserts no-break spaces, so that "1 repair" wraps as one word. */
function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z])/g, '$1\u00a0');
}

export function AccordionRow({
  title,
  summary,
  warning,
  badge,
  isOpen,
  onToggle,
  children,
}: AccordionRowProps): ReactElement {
  const revealRow = useRequiredContext(RevealRowContext, 'RevealRowContext');
  const rowRef = useRef<View>(null);
  // Screen reader focus stays in the footer when Next element opens a row.
  useAnnouncement(isOpen && title);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const frameId = requestAnimationFrame(() => revealRow(rowRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [isOpen, revealRow]);

  return (
    <View ref={rowRef} collapsable={false}>
      <ListRow
        title={title}
        subtitle={
          warning && !isOpen ? <Text tone="error">{warning}</Text> : bindNumbersToUnits(summary)
        }
        trailing={badge}
        isExpanded={isOpen}
        onPress={onToggle}
      />
      {isOpen && <Stack style={styles.form}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    padding: space.md,
    backgroundColor: palette.openForm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});
