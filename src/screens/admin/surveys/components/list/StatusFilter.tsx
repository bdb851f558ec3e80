import type { ReactElement } from 'react';

import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { SURVEY_STATUS_LABELS } from '@/domain/labels';

import type { FilterProps } from './surveyFilters';
import { OPEN_STATUSES } from '../../surveyStates';

type StatusChoice = Pick<FilterProps['filters'], 'status' | 'cancelled'> & { label: string };

const CHOICES: StatusChoice[] = [
  { label: 'Open', status: OPEN_STATUSES },
  ...buildOptions(SURVEY_STATUS_LABELS).map(({ label, value }) => ({ label, status: [value] })),
  { label: 'Cancelled', cancelled: true },
];

function getChoiceKey({ status = [], cancelled }: FilterProps['filters']): string {
  return cancelled ? 'cancelled' : [...status].sort().join();
}

export function StatusFilter({ filters, onChange }: FilterProps): ReactElement {
  const { status = [] } = filters;
  const selectedKey = getChoiceKey(filters);
  const choices = new Map(CHOICES.map((choice) => [getChoiceKey(choice), choice]));
  // A link, such as a Dashboard figure's, can hold any combination of statuses.
  if (selectedKey !== '' && !choices.has(selectedKey)) {
    const label = status.map((value) => SURVEY_STATUS_LABELS[value]).join(' or ');
    choices.set(selectedKey, { label, status });
  }

  return (
    <FilterSelect
      label="Status"
      anyLabel="Any status"
      options={Array.from(choices, ([value, { label }]) => ({ value, label }))}
      value={selectedKey}
      onChange={(key = '') => {
        const choice = choices.get(key);
        onChange({ status: choice?.status, cancelled: choice?.cancelled });
      }}
    />
  );
}
