import { useMutation } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { ElementRenewals } from '@/api';
import { replaceRenewalCostsMutation } from '@/api/@tanstack/react-query.gen';
import { zRenewalCosts } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { formatWholePounds, parsePounds } from '@/domain/figures';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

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

interface UnitCostsForm {
  control: Control<z.input<typeof zUnitCostsForm>, unknown, UnitCosts>;
  isDirty: boolean;
  isBusy: boolean;
  error: unknown;
  onSubmit: () => void;
}

function formatCostText(pence: number | null): string {
  return pence === null ? '' : (pence / 100).toFixed(pence % 100 === 0 ? 0 : 2);
}

export function useUnitCostsForm(elements: ElementRenewals[], onSaved: () => void): UnitCostsForm {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(
    zUnitCostsForm,
    Object.fromEntries(elements.map((row) => [row.element, formatCostText(row.unitCostPence)])),
  );
  const mutation = useMutation({
    ...replaceRenewalCostsMutation({ client }),
    onSuccess: () => {
      showMessage('Unit costs saved');
      onSaved();
    },
  });

  function saveCosts(costs: UnitCosts): void {
    const entries = Object.entries(costs).flatMap(([key, pence]) =>
      pence === null ? [] : [[key, pence] as const],
    );
    mutation.mutate({ client, body: { unitCostsPence: Object.fromEntries(entries) } });
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isBusy: mutation.isPending,
    error: mutation.error,
    onSubmit: form.handleSubmit(saveCosts),
  };
}
