import { z } from 'zod';

import { describeIssue } from './validationMessages';

describe('describeIssue', () => {
  it.each([
    ['This is required.', z.string().min(1), ''],
    ['This is required.', z.uuid(), undefined],
    ['Choose one.', z.enum(['low', 'high']), undefined],
    ['Use 4,000 characters or fewer.', z.string().max(4000), 'a'.repeat(4001)],
    ['Enter a whole number.', z.int().nullish(), '1.5'],
    ['Enter 0 or more.', z.int().gte(0), -1],
    ['Enter 2100 or less.', z.int().lte(2100), 2101],
    ['Enter a valid email address.', z.email(), 'sam'],
    ['Enter a date as DD/MM/YYYY.', z.iso.date(), '31/02/2027'],
  ])('returns %j', (expectedMessage, schema, input) => {
    const { error } = schema.safeParse(input, { error: describeIssue });

    expect(error.issues[0].message).toBe(expectedMessage);
  });
});
