import type { ReactElement } from 'react';

import type { Role } from '@/api';
import { buildOptions } from '@/components/forms/options';
import { SelectField } from '@/components/forms/SelectField';
import { ROLE_LABELS } from '@/domain/labels';

const ROLE_HINTS: Record<Role, string> = {
  surveyor: 'Uses the phone app, and sees only the surveys assigned to them.',
  admin: 'Uses this dashboard, and manages all properties, surveys, rates and users.',
};

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  return (
    <SelectField
      label="Role"
      hint={ROLE_HINTS[value]}
      options={buildOptions(ROLE_LABELS)}
      value={value}
      onChange={onChange}
    />
  );
}
