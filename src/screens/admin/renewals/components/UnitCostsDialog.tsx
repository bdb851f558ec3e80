import type { ReactElement } from 'react';

import type { ElementRenewals } from '@/api';
import { FormTextField } from '@/components/forms/FormFields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/domain/groupBy';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { useUnitCostsForm } from '../hooks/useUnitCostsForm';

interface UnitCostsDialogProps {
  elements: ElementRenewals[];
  onClose: () => void;
}

export function UnitCostsDialog({ elements, onClose }: UnitCostsDialogProps): ReactElement {
  const { control, ...dialogProps } = useUnitCostsForm(elements, onClose);
  const { isPhone } = useBreakpoints();

  return (
    <FormDialog
      {...dialogProps}
      title="Unit costs"
      subtitle="What it costs you to renew each element in one home. Leave a cost blank to keep that element out of the totals in pounds."
      submitLabel="Save costs"
      maxWidth={720}
      onClose={onClose}
    >
      {[...groupBy(elements, ({ section }) => section)].map(([section, sectionElements]) => (
        <Stack key={section} gap="sm">
          <Text role="heading" aria-level={3} variant="label">
            {section}
          </Text>
          <Row wrap gap="md" align="flex-start">
            {sectionElements.map(({ element, label }) => (
              <FormTextField
                key={element}
                control={control}
                name={element}
                label={label}
                icon="currency-gbp"
                inputMode="decimal"
                autoComplete="off"
                onSubmitEditing={dialogProps.onSubmit}
                style={{ width: isPhone ? '100%' : '31.5%' }}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </FormDialog>
  );
}
