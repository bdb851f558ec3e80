import { z } from 'zod';

import { parseListParams } from './parseListParams';

const schema = z.object({
  page: z.int().gte(1).optional().default(1),
  search: z.string().optional(),
  overdue: z.boolean().optional(),
  status: z.array(z.enum(['assigned', 'returned'])).optional(),
});

describe('parseListParams', () => {
  it('converts each string to the type of its field', () => {
    const query = parseListParams(schema, {
      page: '3',
      search: '14',
      overdue: 'false',
      status: 'assigned,returned',
    });

    expect(query).toEqual({
      page: 3,
      search: '14',
      overdue: false,
      status: ['assigned', 'returned'],
    });
  });

  it('drops invalid values and keeps the rest', () => {
    const query = parseListParams(schema, {
      page: '0',
      overdue: 'maybe',
      status: 'lost',
      search: 'kiln',
    });

    expect(query).toEqual({ page: 1, search: 'kiln' });
  });

  it('drops parameters that the schema does not name', () => {
    expect(parseListParams(schema, { rateSetId: 'abc' })).toEqual({ page: 1 });
  });
});
