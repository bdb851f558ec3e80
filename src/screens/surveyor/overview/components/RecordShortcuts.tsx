import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, space, tones } from '@/theme/tokens';

import { buildTarget } from '../captureTargets';

const MIN_SHORTCUT_WIDTH = 64;

export function RecordShortcuts({
  survey,
  isReadOnly,
}: Omit<LoadedSurvey, 'referenceData'>): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const shortcuts = [
    {
      routeName: 'RepairList',
      icon: 'wrench-outline',
      label: `Repairs ${survey.repairLines.length}`,
    },
    { routeName: 'HazardList', icon: 'alert-outline', label: `Hazards ${survey.hazards.length}` },
    { routeName: 'PhotoList', icon: 'image-multiple', label: `Photos ${survey.photos.length}` },
    { routeName: 'NoAccess', icon: 'door-closed', label: 'No access' },
  ] as const;

  return (
    <Row wrap align="stretch">
      {shortcuts.map(({ routeName, icon, label }) => {
        const disabled = isReadOnly && routeName === 'NoAccess';
        return (
          <Pressable
            key={routeName}
            disabled={disabled}
            onPress={() => navigation.dispatch(buildTarget(routeName, { surveyId: survey.id }))}
            style={[
              styles.shortcut,
              { flexBasis: MIN_SHORTCUT_WIDTH * fontScale },
              disabled && styles.disabled,
            ]}
          >
            <Icon name={icon} color={tones.primary.main} />
            <Text variant="caption" weight="medium" align="center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    ...cardSurface,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
