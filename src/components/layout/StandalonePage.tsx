import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/Logo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { palette, space } from '@/theme/tokens';

import { BrandPanel } from './BrandPanel';
import { KeyboardSafeView } from './KeyboardSafeView';
import { KeyboardScrollView } from './KeyboardScrollView';

interface StandalonePageProps extends PropsWithChildren {
  title: string;
  description: ReactNode;
}

/** The frame of the screens that have no navigation, such as sign-in. */
export function StandalonePage({
  title,
  description,
  children,
}: StandalonePageProps): ReactElement {
  const { isPhone, hasSideRail } = useBreakpoints();
  // A fixed offset keeps the form still when an error or the keyboard appears.
  const paddingTop = useWindowDimensions().height * (isPhone ? 0.07 : 0.22);

  return (
    <View style={styles.page}>
      {hasSideRail && <BrandPanel />}
      <KeyboardSafeView>
        <SafeAreaView edges={['top', 'bottom']} style={styles.surface}>
          <KeyboardScrollView contentContainerStyle={[styles.content, { paddingTop }]}>
            <Logo size="large" />
            <Stack gap="sm" style={styles.heading}>
              <Text role="heading" aria-level={1} variant="display">
                {title}
              </Text>
              <Text variant="bodyLarge" tone="neutral">
                {description}
              </Text>
            </Stack>
            {children}
          </KeyboardScrollView>
        </SafeAreaView>
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  surface: { flex: 1, backgroundColor: palette.surface },
  content: { width: '100%', maxWidth: 432, alignSelf: 'center', gap: space.xl, padding: space.xxl },
  heading: { marginTop: space.xxl },
});
