import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, joinDetails, splitAddress } from '@/domain/formatting';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';
import type { LocalSurveySummary } from '@/domain/localSurvey';
import { STATUS_APPEARANCE } from '@/theme/appearance';
import { palette, tones } from '@/theme/tokens';

function PropertyAttribute({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={palette.secondaryText} />
      <Text tone="neutral">{label}</Text>
    </Row>
  );
}

export function PropertyCard({ survey }: { survey: LocalSurveySummary }): ReactElement {
  const { property, status, instructions, isVisible } = survey;
  const pinTone = isVisible ? STATUS_APPEARANCE[status].tone : 'neutral';
  const { addressLine, locality } = splitAddress(property.address);
  return (
    <Card>
      <Row align="flex-start">
        <Icon name="map-marker" color={tones[pinTone].main} />
        <Row flex={1} wrap align="flex-start" justify="space-between">
          <View style={styles.address}>
            <Text variant="heading" selectable>
              {addressLine}
            </Text>
            <Text tone="neutral" selectable>
              {joinDetails(`${locality} ${property.postcode}`.trim(), property.reference)}
            </Text>
          </View>
          {isVisible && <StatusBadge status={status} />}
        </Row>
      </Row>
      <Row wrap gap="md">
        <PropertyAttribute
          icon="home-outline"
          label={PROPERTY_TYPE_LABELS[property.propertyType]}
        />
        {property.bedrooms !== null && (
          <PropertyAttribute icon="bed-outline" label={formatCount(property.bedrooms, 'bedroom')} />
        )}
        {property.buildYear !== null && (
          <PropertyAttribute icon="calendar" label={`Built ${property.buildYear}`} />
        )}
      </Row>
      {property.accessNotes !== '' && (
        <Notice icon="key-outline" title="Access:">
          {property.accessNotes}
        </Notice>
      )}
      {instructions !== '' && <Notice title="Instructions:">{instructions}</Notice>}
    </Card>
  );
}

const styles = StyleSheet.create({ address: { flexShrink: 1 } });
