import { createRenewalYearSchema, type ElementValues, remainingLifeSchema } from './captureForms';

/** The derived field is undefined while the typed one is invalid, so both keep their saved values. */
type LifeEdit = Partial<Pick<ElementValues, 'remainingLifeYears' | 'renewalYear'>>;

function formatWithOffset(value: number | null | undefined, offset: number): string | undefined {
  if (value === undefined) {
    return undefined;
  }
  return value === null ? '' : String(value + offset);
}

export function buildRemainingLifeEdit(text: string, currentYear: number): LifeEdit {
  const yearCount = remainingLifeSchema.safeParse(text).data;
  return { remainingLifeYears: text, renewalYear: formatWithOffset(yearCount, currentYear) };
}

export function buildRenewalYearEdit(text: string, currentYear: number): LifeEdit {
  const year = createRenewalYearSchema(currentYear).safeParse(text).data;
  return { renewalYear: text, remainingLifeYears: formatWithOffset(year, -currentYear) };
}
