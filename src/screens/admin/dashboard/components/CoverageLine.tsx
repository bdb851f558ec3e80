import type { ReactElement } from 'react';

import type { Coverage } from '@/api';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/domain/figures';
import { formatCount, formatInteger, joinDetails } from '@/domain/formatting';
import { useAdminNavigation } from '@/screens/admin/useAdminNavigation';

export function CoverageLine({ coverage }: { coverage: Coverage }): ReactElement {
  const navigation = useAdminNavigation();
  const { propertyCount, notSurveyedCount } = coverage;
  if (propertyCount === 0) {
    return <Text tone="neutral">No homes yet</Text>;
  }

  const percent = formatPercent(propertyCount - notSurveyedCount, propertyCount);
  return (
    <Row wrap>
      <Text tone="neutral">
        {joinDetails(
          formatCount(propertyCount, 'home'),
          `${percent} surveyed in the last five years`,
        )}
      </Text>
      {notSurveyedCount > 0 && (
        <Link
          label={`View ${formatInteger(notSurveyedCount)} not surveyed`}
          onPress={() => navigation.navigate('PropertyList', { notSurveyed: 'true' })}
        />
      )}
    </Row>
  );
}
