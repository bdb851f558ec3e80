import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/formatting';
import type { LocalSurveySummary } from '@/domain/localSurvey';
import type { SurveyTab } from '@/domain/surveyTabs';
import { STATUS_APPEARANCE } from '@/theme/appearance';
import { palette, space, tones } from '@/theme/tokens';

const MIN_TAB_WIDTH = 88;

const TABS = [
  { tab: 'toDo', label: 'To do', ...STATUS_APPEARANCE.assigned },
  { tab: 'inProgress', label: 'In progress', ...STATUS_APPEARANCE.in_progress },
  { tab: 'completed', label: 'Completed', ...STATUS_APPEARANCE.completed },
] as const;

interface StatusTabsProps {
  surveysByTab: Record<SurveyTab, LocalSurveySummary[]>;
  activeTab: SurveyTab;
  onSelect: (tab: SurveyTab) => void;
}

export function StatusTabs({ surveysByTab, activeTab, onSelect }: StatusTabsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap role="tablist" aria-label="Survey status" align="stretch">
      {TABS.map(({ tab, label, icon, tone }) => {
        const count = formatInteger(surveysByTab[tab].length);
        const isActive = tab === activeTab;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            style={[
              styles.tab,
              { flexBasis: MIN_TAB_WIDTH * fontScale },
              isActive && styles.activeTab,
            ]}
          >
            <Row gap="none" justify="space-between">
              <Text variant="pageTitle">{count}</Text>
              <Icon name={icon} size={22} color={tones[tone].main} />
            </Row>
            <Text weight={isActive ? 'medium' : 'regular'} tone={isActive ? undefined : 'neutral'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    ...cardSurface,
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  activeTab: { borderColor: tones.primary.main },
});
