import { formatCsv, formatCsvRows } from './formatCsv.js';

test('a file starts with a byte-order mark and ends each row with CRLF', () => {
  expect(formatCsv([['李伟', 'Kone, Amara']])).toBe('\uFEFF李伟,"Kone, Amara"\r\n');
});

test.each(['=1+1', '+1', '-1', '@name', '="1"&A1'])('the cell %s is not a formula', cell => {
  expect(formatCsvRows([[cell]])).toMatch(/^"'/);
});

test.each(['00123', '123456789012'])('the digits %s are not shown as a number', digits => {
  expect(formatCsvRows([[digits]])).toBe(`"=""${digits}"""\r\n`);
});
