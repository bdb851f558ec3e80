import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import type { SessionStore } from '@/services/session/sessionStore';
import { palette, space } from '@/theme/tokens';

import type { DevEnvironment } from '../environment';
import { DeviceSwitches } from './DeviceSwitches';
import { TestLogins } from './TestLogins';
import { ToolbarChip } from './ToolbarChip';
import { LatestCode } from './ToolbarMessages';

interface DevToolbarProps {
  environment: DevEnvironment;
  sessionStore: SessionStore;
}

/** Takes its own row above the app, so it covers no control. */
export function DevToolbar({ environment, sessionStore }: DevToolbarProps): ReactElement | null {
  const { apiUrl, preview } = environment;
  const hasLabels = useBreakpoints().hasSideRail;
  const [isHidden, setIsHidden] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const activeEmail = useStore(sessionStore, (state) =>
    state.status === 'active' ? state.session.user.email : undefined,
  );

  if (isHidden) {
    return null;
  }
  return (
    <SafeAreaView
      role="toolbar"
      aria-label="Dev toolbar"
      edges={['top', 'left', 'right']}
      style={styles.toolbar}
    >
      <Row gap="xs">
        <Row wrap flex={1} gap="xs">
          {hasLabels && <Text variant="overline">Dev</Text>}
          <TestLogins
            apiUrl={apiUrl}
            sessionStore={sessionStore}
            activeEmail={activeEmail}
            onErrorChange={setErrorMessage}
          />
          {preview && (
            <DeviceSwitches settingsStore={preview.settingsStore} hasLabels={hasLabels} />
          )}
        </Row>
        <ToolbarChip icon="close" aria-label="Hide dev toolbar" onPress={() => setIsHidden(true)} />
      </Row>
      {activeEmail === undefined && <LatestCode apiUrl={apiUrl} />}
      {errorMessage !== null && <Notice tone="error">{errorMessage}</Notice>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: palette.track,
  },
});
