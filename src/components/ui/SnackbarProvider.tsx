import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { classifyError } from '@/core/transport/requestFailure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { type SnackbarAction, SnackbarContext, type SnackbarControls } from '@/hooks/useSnackbar';
import { space } from '@/theme/tokens';

const FOOTER_CLEARANCE = 116;

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const { hasSideRail } = useBreakpoints();
  const [entry, setEntry] = useState<{ message: string; action?: SnackbarAction } | null>(null);
  const bottom = Math.max(useKeyboardHeight(), hasSideRail ? space.lg : FOOTER_CLEARANCE);
  // Paper's Snackbar is a live region, which iOS lacks.
  useAnnouncement(Platform.OS === 'ios' && entry?.message);

  const controls = useMemo<SnackbarControls>(
    () => ({
      showMessage: (message, action) => setEntry({ message, action }),
      showError: (error) => setEntry({ message: classifyError(error).message }),
    }),
    [],
  );

  return (
    <SnackbarContext value={controls}>
      {children}
      {entry && (
        <View style={[StyleSheet.absoluteFill, entry.action ? styles.interactive : styles.inert]}>
          <Snackbar
            key={entry.message}
            visible
            action={entry.action}
            duration={entry.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
            onDismiss={() => setEntry(null)}
            wrapperStyle={[styles.wrapper, { bottom }]}
          >
            {entry.message}
          </Snackbar>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  wrapper: { alignSelf: 'center', maxWidth: 560, paddingHorizontal: space.sm },
});
