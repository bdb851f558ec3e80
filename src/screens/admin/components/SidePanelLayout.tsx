import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { useBreakpoints } from '@/hooks/useBreakpoints';

export type PanelSize = 'regular' | 'large';

interface SidePanelLayoutProps {
  /** To the right of `children` in a wide window, and above them otherwise. */
  panel: ReactNode;
  panelSize?: PanelSize;
  children: ReactNode;
}

/** Only styles change at the breakpoint, so rotating a tablet closes no photo viewer or dialog. */
export function SidePanelLayout({
  panel,
  panelSize = 'regular',
  children,
}: SidePanelLayoutProps): ReactElement {
  const { isWide } = useBreakpoints();
  return (
    <Stack gap="lg" style={isWide && styles.columns}>
      <Stack gap="lg" style={isWide && styles[panelSize]}>
        {panel}
      </Stack>
      <Stack gap="lg" style={isWide && styles.main}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse' },
  main: { flex: 1 },
  regular: { width: '28%', minWidth: 264 },
  large: { width: '38%', minWidth: 392 },
});
