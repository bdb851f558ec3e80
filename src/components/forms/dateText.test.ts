import { formatDateText, parseDateText } from './dateText';

describe('parseDateText', () => {
  it.each(['3/2/2027', '03/02/2027', '3.2.2027', '03-02-2027', '03022027', ' 3/2/2027 '])(
    'reads %j with the day first',
    (text) => {
      expect(parseDateText(text)).toBe('2027-02-03');
    },
  );

  it.each(['31/02/2027', '2/13/2027', '3/2/27', 'soon'])(
    'returns invalid text %j unchanged',
    (text) => {
      expect(parseDateText(text)).toBe(text);
    },
  );

  it('returns null for blank text', () => {
    expect(parseDateText('  ')).toBeNull();
  });
});

describe('formatDateText', () => {
  it('writes an ISO date with the day first', () => {
    expect(formatDateText('2027-02-03')).toBe('03/02/2027');
  });
});
