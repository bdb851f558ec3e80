import type { core } from 'zod';

import { formatInteger } from '@/domain/formatting';

const REQUIRED_MESSAGE = 'This is required.';
const DEFAULT_MESSAGE = 'This value is not valid.';

const FORMAT_MESSAGES: Partial<Record<string, string>> = {
  email: 'Enter a valid email address.',
  date: 'Enter a date as DD/MM/YYYY.',
};

/** A zod error map with the server's wording. A message set on a schema takes precedence. */
export function describeIssue(issue: core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return issue.code === 'invalid_value' ? 'Choose one.' : REQUIRED_MESSAGE;
  }
  switch (issue.code) {
    case 'invalid_type':
      return ['number', 'int'].includes(issue.expected) ? 'Enter a whole number.' : DEFAULT_MESSAGE;
    case 'too_small':
      return typeof issue.input === 'number' ? `Enter ${issue.minimum} or more.` : REQUIRED_MESSAGE;
    case 'too_big':
      return issue.origin === 'string'
        ? `Use ${formatInteger(Number(issue.maximum))} characters or fewer.`
        : `Enter ${issue.maximum} or less.`;
    case 'invalid_format':
      return FORMAT_MESSAGES[issue.format] ?? DEFAULT_MESSAGE;
    default:
      return DEFAULT_MESSAGE;
  }
}
