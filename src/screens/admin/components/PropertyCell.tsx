import type { ReactElement } from 'react';

import type { PropertySummary } from '@/api';
import { CaptionedText } from '@/components/table/CaptionedText';
import { joinDetails, splitAddress } from '@/domain/formatting';

interface PropertyCellProps {
  property: Pick<PropertySummary, 'address' | 'postcode' | 'reference'>;
}

export function PropertyCell({ property }: PropertyCellProps): ReactElement {
  return (
    <CaptionedText weight="medium" caption={joinDetails(property.postcode, property.reference)}>
      {splitAddress(property.address).addressLine}
    </CaptionedText>
  );
}
