import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyError } from '@/core/transport/requestFailure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { palette, radii, space, type Tone, tones } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <Stack align="center" gap="lg" style={styles.view}>
      <View style={[styles.iconCircle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={32} color={tones[tone].main} />
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="neutral" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

interface NoMatchViewProps {
  searchText?: string | null;
  clearLabel?: string;
  onClear: () => void;
}

export function NoMatchView({
  searchText,
  clearLabel = 'Clear filters',
  onClear,
}: NoMatchViewProps): ReactElement {
  return (
    <EmptyView
      icon="magnify"
      title={searchText ? `Nothing matches “${searchText}”` : 'Nothing matches these filters'}
      action={{ label: clearLabel, variant: 'outlined', onPress: onClear }}
    />
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorView({ error, onRetry, isRetrying }: ErrorViewProps): ReactElement {
  const { kind, message } = classifyError(error);
  const isUnreachable = kind === 'unreachable';
  useAnnouncement(message);
  return (
    <View role="alert">
      <EmptyView
        icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone="error"
        title={message}
        message={isUnreachable ? 'Check your connection, then try again.' : undefined}
        action={{ label: 'Retry', icon: 'refresh', isBusy: isRetrying, onPress: onRetry }}
      />
    </View>
  );
}

/** A FallbackComponent for react-error-boundary. It needs no provider. */
export function RecoveryView({
  resetErrorBoundary,
}: {
  resetErrorBoundary: () => void;
}): ReactElement {
  return (
    <View role="alert" style={styles.recovery}>
      <EmptyView
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="This screen could not be shown. Your saved work is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { paddingHorizontal: space.xl, paddingVertical: space.xxxl },
  iconCircle: { padding: space.lg, borderRadius: radii.pill },
  text: { width: '100%', maxWidth: 420 },
  recovery: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});
