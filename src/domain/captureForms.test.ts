import { quantitySchema, remainingLifeSchema, roomDraftSchema } from './captureForms';

it.each([
  ['3.4', '3.4'],
  ['3,4', '3.4'],
  ['.5', '0.5'],
  [' 03. ', '3'],
  ['0.01', '0.01'],
  ['10000', '10000'],
])('reads the quantity "%s" as %s', (text, expected) => {
  expect(quantitySchema.parse(text)).toBe(expected);
});

it.each(['', '0', '0.00', '-1', '10,000.01', '10000.01', '1.234', '1,250', '1e3', 'abc'])(
  'refuses the quantity "%s"',
  (text) => {
    expect(quantitySchema.safeParse(text).error?.issues[0]?.message).toMatch(/0\.01 to 10,000/);
  },
);

it.each([
  ['0', 0],
  ['60', 60],
  ['', null],
])('reads the remaining life "%s" as %s', (text, expected) => {
  expect(remainingLifeSchema.parse(text)).toBe(expected);
});

it.each(['61', '-1', '2.5', 'ten'])('refuses the remaining life "%s"', (text) => {
  expect(remainingLifeSchema.safeParse(text).error?.issues[0]?.message).toMatch(/0 to 60/);
});

it.each([{ humidityPct: '101' }, { areaM2: '10000' }, { areaM2: '1,250' }, { room: '  ' }])(
  'refuses the room field %j',
  (draft) => {
    expect(roomDraftSchema.safeParse(draft).success).toBe(false);
  },
);
