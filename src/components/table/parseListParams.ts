import { type output, safeParse, type ZodObject } from 'zod';

export type RouteParams = Partial<Record<string, string>>;

/** The values that `text` can stand for in a web address. */
function listCandidateValues(text: string): unknown[] {
  return [
    text,
    Number(text),
    text.split(','),
    ...[true, false].filter((flag) => String(flag) === text),
  ];
}

/** Converts address strings to a generated query schema's types, and drops invalid values. */
export function parseListParams<Schema extends ZodObject>(
  schema: Schema,
  params: RouteParams,
): output<Schema> {
  const entries = Object.entries(schema.shape).map(([name, fieldSchema]) => {
    const text = params[name];
    const candidates = text ? listCandidateValues(text) : [];
    return [name, candidates.find((value) => safeParse(fieldSchema, value).success)];
  });
  return schema.parse(Object.fromEntries(entries.filter(([, value]) => value !== undefined)));
}
