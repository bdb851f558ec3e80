import { formatCsv, formatErrorReport } from './importFiles';

it.each(['=1+1', '+44', '-5', '@SUM(A1)'])('keeps %s as text', (text) => {
  expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
});

it('keeps a quote and a comma inside their cell', () => {
  expect(formatCsv([['4",=1+1', 'b']])).toBe('\uFEFF"4"",=1+1","b"\r\n');
});

it('lists rejected rows before warnings', () => {
  const report = {
    rejectedRows: [{ lineNumber: 1200, identifier: 'A2', message: 'The rate is missing.' }],
    warnings: [{ lineNumber: 2, identifier: 'A1', message: 'The unit is missing.' }],
  };

  expect(formatErrorReport(report, 'Code').trim().split('\r\n')).toEqual([
    '"Line","Code","Result","Problem"',
    '"1200","A2","Not imported","The rate is missing."',
    '"2","A1","Warning","The unit is missing."',
  ]);
});
