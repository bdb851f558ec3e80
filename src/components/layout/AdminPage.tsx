import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextSlot } from '@/components/ui/TextSlot';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { usePageTitle } from '@/hooks/usePageTitle';
import { palette, space } from '@/theme/tokens';

import { KeyboardSafeView } from './KeyboardSafeView';
import { KeyboardScrollView } from './KeyboardScrollView';
import { OfflineBanner } from './OfflineBanner';

/** Scrolls the enclosing AdminPage to its top. */
export const ScrollToTopContext = createContext<(() => void) | null>(null);

interface AdminPageProps {
  /** Also the browser title. */
  title: string;
  subtitle?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  actions?: ReactNode;
  /** Before `actions`. On a phone they scroll with the content, to keep the header short. */
  secondaryActions?: ReactNode;
  /** `label` is the accessible name, such as "Back to Surveys". */
  backLink?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function AdminPage({
  title,
  subtitle,
  badge,
  actions,
  secondaryActions,
  backLink,
  children,
}: AdminPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isPhone, isWide } = useBreakpoints();
  const headerSecondaryActions = !isPhone && secondaryActions;
  const paddingHorizontal = isWide ? space.xxxl : space.lg;
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);
  usePageTitle(title);

  return (
    <KeyboardSafeView>
      <View style={[styles.header, { paddingTop: insets.top, paddingHorizontal }]}>
        <Row wrap gap="md" justify="space-between" style={styles.headerRow}>
          <Row gap="xs" style={[styles.shrink, backLink && styles.titleWithBack]}>
            {backLink && <IconButton icon="arrow-left" {...backLink} />}
            <View style={styles.shrink}>
              <Row wrap>
                <Text role="heading" aria-level={1} variant="pageTitle" style={styles.shrink}>
                  {title}
                </Text>
                {badge}
              </Row>
              <TextSlot tone="neutral">{subtitle}</TextSlot>
            </View>
          </Row>
          {Boolean(actions || headerSecondaryActions) && (
            <Row wrap style={styles.shrink}>
              {headerSecondaryActions}
              {actions}
            </Row>
          )}
        </Row>
      </View>
      <OfflineBanner message="Offline. Reconnect to see and make changes." />
      <KeyboardScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal, paddingBottom: space.xxl + insets.bottom },
        ]}
      >
        {isPhone && Boolean(secondaryActions) && <Row wrap>{secondaryActions}</Row>}
        <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
      </KeyboardScrollView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  headerRow: { minHeight: 80, alignContent: 'center', paddingVertical: space.md },
  shrink: { flexShrink: 1 },
  titleWithBack: { marginLeft: -space.md },
  content: { gap: space.lg, paddingTop: space.xl },
});
