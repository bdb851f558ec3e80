import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/formatting';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { type Tone, tones } from '@/theme/tokens';

import type { Autosave, AutosaveStatus } from '../autosave';
import { SaveFailureNotice } from './SaveFailureNotice';

const STATUS_APPEARANCE: Record<AutosaveStatus, { label: string; icon: IconName; tone: Tone }> = {
  saved: { label: 'Saved', icon: 'check', tone: 'success' },
  saving: { label: 'Saving', icon: 'dots-horizontal', tone: 'neutral' },
  invalid: { label: 'Not saved', icon: 'alert-circle', tone: 'error' },
  failed: { label: 'Not saved', icon: 'alert-circle', tone: 'error' },
};

interface AutosaveFooterProps<Values> {
  autosave: Autosave<Values>;
  progress: string;
  /** The main action. */
  children: ReactNode;
}

export function AutosaveFooter<Values>({
  autosave,
  progress,
  children,
}: AutosaveFooterProps<Values>): ReactElement {
  const status = useStore(autosave.store, (state) => state.status);
  const { label, icon, tone } = STATUS_APPEARANCE[status];
  const Container = useBreakpoints().hasLargeText ? Stack : Row;
  return (
    <>
      {status === 'failed' && <SaveFailureNotice onRetry={autosave.flushDrafts} />}
      <Container justify="space-between" gap="sm">
        <Row gap="xs" style={styles.status}>
          <Icon name={icon} size={20} color={tones[tone].main} />
          <Text variant="bodyLarge" tone="neutral" style={styles.status}>
            {joinDetails(label, progress)}
          </Text>
        </Row>
        {children}
      </Container>
    </>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
