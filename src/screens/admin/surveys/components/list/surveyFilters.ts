import type { StrictSurveyFilter } from '@/api';

export interface FilterProps {
  filters: StrictSurveyFilter;
  /** Merges `changes` into the filters. An undefined value removes its filter. */
  onChange: (changes: StrictSurveyFilter) => void;
}

export const DATE_FILTER_LABELS = {
  dueFrom: 'Due from',
  dueTo: 'Due to',
  completedFrom: 'Completed from',
  completedTo: 'Completed to',
};

export const FLAG_FILTER_LABELS = {
  overdue: 'Overdue',
  noAccess: 'No access',
  hasRejectedRecords: 'Work held on a phone',
};
