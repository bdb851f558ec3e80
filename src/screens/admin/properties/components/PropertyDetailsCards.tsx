import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PropertySummary } from '@/api';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';

import { renderLastStockSurvey } from './propertyColumns';

const NOT_RECORDED = <Text tone="neutral">Not recorded</Text>;

export function PropertyDetailsCards({ property }: { property: PropertySummary }): ReactElement {
  return (
    <Row wrap gap="lg" align="stretch">
      <Card title="Details" style={styles.card}>
        <DetailRow label="Type">{PROPERTY_TYPE_LABELS[property.propertyType]}</DetailRow>
        <DetailRow label="Built">{property.buildYear ?? NOT_RECORDED}</DetailRow>
        <DetailRow label="Bedrooms">{property.bedrooms ?? NOT_RECORDED}</DetailRow>
        <DetailRow label="Last stock survey">{renderLastStockSurvey(property)}</DetailRow>
      </Card>
      <Card title="Access notes" style={styles.card}>
        {property.accessNotes ? (
          <Text selectable>{property.accessNotes}</Text>
        ) : (
          <Text tone="neutral">None. Notes added here are shown to the surveyor on site.</Text>
        )}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
