import { z } from 'zod';

import {
  zDampCause,
  zDampFindingPayload,
  zElementFindingPayload,
  zHazardPayload,
  zHazardUrgency,
  zNoAccessVisitPayload,
  zPhotoPayload,
  zRepairLinePayload,
} from '@/api/zod.gen';

const elementFields = zElementFindingPayload.shape;
const roomFields = zDampFindingPayload.shape;

const MAX_LIFE_YEARS = Number(elementFields.remainingLifeYears.unwrap().unwrap().maxValue);

/** Parses a text field to an integer within `limits`, or to null when it is blank. */
function createIntegerSchema(limits: z.ZodNumber, noun: string): z.ZodType<number | null, string> {
  const message = `Enter a ${noun} from ${limits.minValue} to ${limits.maxValue}.`;
  return z
    .string()
    .trim()
    .regex(/^\d*$/, message)
    .transform((text) => (text === '' ? null : Number(text)))
    .refine((value) => limits.nullable().safeParse(value).success, message);
}

/** "03,5" → "3.5", ".5" → "0.5", "3." → "3". Some number pads have a comma and no point. */
function normalizeDecimal(text: string): string {
  return text
    .trim()
    .replace(',', '.')
    .replace(/^\./, '0.')
    .replace(/^(\d+)\.$/, '$1')
    .replace(/^0+(?=\d)/, '');
}

export const quantitySchema = z
  .string()
  .transform(normalizeDecimal)
  .refine(
    (quantity) => zRepairLinePayload.shape.quantity.safeParse(quantity).success,
    'Enter a quantity from 0.01 to 10,000, with up to 2 decimal places.',
  );

const areaSchema = z
  .string()
  .transform((text) => normalizeDecimal(text) || null)
  .refine(
    (area) => roomFields.areaM2.safeParse(area).success,
    'Enter an area below 10,000, with up to 2 decimal places.',
  );

export const remainingLifeSchema = createIntegerSchema(
  elementFields.remainingLifeYears.unwrap().unwrap(),
  'whole number',
);

export function createRenewalYearSchema(currentYear: number): z.ZodType<number | null, string> {
  return createIntegerSchema(
    z
      .int()
      .min(currentYear)
      .max(currentYear + MAX_LIFE_YEARS),
    'year',
  );
}

// The autosaving forms unwrap each default, which would overwrite a field that was not edited.
const elementFormSchema = z.object({
  grade: elementFields.grade.unwrap(),
  notPresent: z.boolean(),
  remainingLifeYears: remainingLifeSchema,
  renewalYear: createIntegerSchema(elementFields.renewalYear.unwrap().unwrap(), 'year'),
  notes: elementFields.notes.unwrap().unwrap(),
});

export type ElementValues = z.input<typeof elementFormSchema>;

export function createElementDraftSchema(
  currentYear: number,
): z.ZodType<Partial<z.output<typeof elementFormSchema>>, Partial<ElementValues>> {
  return elementFormSchema.extend({ renewalYear: createRenewalYearSchema(currentYear) }).partial();
}

export const newRoomSchema = z.object({
  room: z.string().trim().pipe(roomFields.room),
  severity: roomFields.severity,
});

export const roomDraftSchema = newRoomSchema
  .extend({
    areaM2: areaSchema,
    cause: zDampCause,
    humidityPct: createIntegerSchema(roomFields.humidityPct.unwrap().unwrap(), 'whole number'),
    notes: roomFields.notes.unwrap().unwrap(),
  })
  .partial();

export type RoomValues = Required<z.input<typeof roomDraftSchema>>;

export const repairFormSchema = zRepairLinePayload
  .pick({ location: true, priority: true, notes: true })
  .extend({ quantity: quantitySchema });

export const hazardFormSchema = zHazardPayload
  .pick({ likelihood: true, description: true })
  .extend({ category: z.string('Choose one.'), urgency: zHazardUrgency });

export const noAccessFormSchema = zNoAccessVisitPayload.pick({ reason: true, notes: true });

export const captionFormSchema = zPhotoPayload.pick({ caption: true });
