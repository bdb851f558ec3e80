import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import type { repairFormSchema } from '@/domain/captureForms';

export type RepairFormControl = Control<
  z.input<typeof repairFormSchema>,
  unknown,
  z.output<typeof repairFormSchema>
>;
