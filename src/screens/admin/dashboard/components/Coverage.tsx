import type { ReactElement } from 'react';

import type { Coverage } from '@/api';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Stack';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/domain/figures';
import { formatCount, formatInteger, joinDetails } from '@/domain/formatting';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

const NOT_SURVEYED_FILTER = { notSurveyed: 'true' };

function formatSurveyedPercent({ propertyCount, notSurveyedCount }: Coverage): string {
  return formatPercent(propertyCount - notSurveyedCount, propertyCount);
}

/** A narrow header has room only for the count, so there CoverageCard shows the rest. */
export function CoverageLine({ coverage }: { coverage: Coverage }): ReactElement {
  const navigation = useAdminNavigation();
  const { isWide } = useBreakpoints();
  const countText = formatCount(coverage.propertyCount, 'home');
  if (!isWide || coverage.propertyCount === 0) {
    return <Text tone="neutral">{countText}</Text>;
  }

  return (
    <Row wrap>
      <Text tone="neutral">
        {joinDetails(
          countText,
          `${formatSurveyedPercent(coverage)} surveyed in the last five years`,
        )}
      </Text>
      {coverage.notSurveyedCount > 0 && (
        <Link
          label={`View ${formatInteger(coverage.notSurveyedCount)} not surveyed`}
          onPress={() => navigation.navigate('PropertyList', NOT_SURVEYED_FILTER)}
        />
      )}
    </Row>
  );
}

export function CoverageCard({ coverage }: { coverage: Coverage }): ReactElement {
  const navigation = useAdminNavigation();
  return (
    <StatCard
      label="Not surveyed"
      value={formatInteger(coverage.notSurveyedCount)}
      caption={`${formatSurveyedPercent(coverage)} done in five years`}
      icon="home-search"
      tone="neutral"
      onPress={() => navigation.navigate('PropertyList', NOT_SURVEYED_FILTER)}
    />
  );
}
