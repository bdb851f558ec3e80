import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FooterTotal } from '@/components/layout/FooterTotal';
import { quantitySchema } from '@/domain/captureForms';
import type { CopiedRate } from '@/domain/copiedRate';
import { calculateLineTotal } from '@/domain/pricing';
import { formatCalculation } from '@/domain/quantities';

import type { RepairFormControl } from '../repairFormControl';

interface LineTotalProps {
  control: RepairFormControl;
  rate: CopiedRate;
}

export function LineTotal({ control, rate }: LineTotalProps): ReactElement {
  const quantity = quantitySchema.safeParse(useWatch({ control, name: 'quantity' })).data;
  if (quantity === undefined) {
    return <FooterTotal label="Check the quantity" totalPence={null} />;
  }
  const line = { ...rate, quantity };
  return <FooterTotal label={formatCalculation(line)} totalPence={calculateLineTotal(line)} />;
}
