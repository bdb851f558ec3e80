import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { type ElementRenewals, replaceRenewalCosts } from '@/api';
import { zRenewalCosts } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { formatWholePounds, parsePounds } from '@/domain/figures';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { type FormSubmission, useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

const MAX_COST_PENCE = zRenewalCosts.shape.unitCostsPence.valueType.maxValue ?? Infinity;

/** Pounds as typed, or blank for no cost. */
const zCostText = z
  .string()
  .refine(
    (text) => text.trim() === '' || parsePounds(text) !== null,
    'Enter an amount, such as 1250 or 1250.50.',
  )
  .transform(parsePounds)
  .refine(
    (pence) => (pence ?? 0) <= MAX_COST_PENCE,
    `Enter ${formatWholePounds(MAX_COST_PENCE)} or less.`,
  );

const zUnitCostsForm = z.record(z.string(), zCostText);

type UnitCosts = z.output<typeof zUnitCostsForm>;

interface UnitCostsForm extends FormSubmission {
  control: Control<z.input<typeof zUnitCostsForm>, unknown, UnitCosts>;
}

function formatCostText(pence: number | null): string {
  return pence === null ? '' : (pence / 100).toFixed(pence % 100 === 0 ? 0 : 2);
}

function omitBlankCosts(costs: UnitCosts): Record<string, number> {
  return Object.fromEntries(
    Object.entries(costs).flatMap(([element, pence]) =>
      pence === null ? [] : [[element, pence] as const],
    ),
  );
}

export function useUnitCostsForm(elements: ElementRenewals[], onSaved: () => void): UnitCostsForm {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(
    zUnitCostsForm,
    Object.fromEntries(elements.map((row) => [row.element, formatCostText(row.unitCostPence)])),
  );
  const submission = useFormSubmission(form, {
    sendValues: (costs) =>
      replaceRenewalCosts({ client, body: { unitCostsPence: omitBlankCosts(costs) } }),
    onSuccess: () => {
      showMessage('Unit costs saved');
      onSaved();
    },
  });

  return { control: form.control, ...submission };
}
