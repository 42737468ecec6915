import { Buffer } from 'node:buffer';

import writeXlsxFile from 'write-excel-file/universal';

import { formatCsv } from '../admin/formatCsv.js';
import { MissingRoleError } from './importFileError.js';
import { MAX_ROW_COUNT, readAccountFile } from './readAccountFile.js';
import { createTemplateCsv } from './template.js';

const ROWS = [
  ['Account ID', 'Name', 'Role', 'Class'],
  ['00123', 'Zoë Müller', 'student', '7B'],
  ['li.wei', '李伟', 'student', '7B'],
  ['n.omar', 'نادية عمر', 'teacher', '8C'],
];
const EXPECTED_ACCOUNTS = ROWS.slice(1).map(([loginId, displayName, role, group]) => ({
  loginId,
  displayName,
  role,
  groups: [group],
  password: null,
}));

const joinRows = (rows, delimiter = ',', newline = '\n') =>
  rows.map(cells => cells.join(delimiter)).join(newline);
const readFile = (content, options) => readAccountFile(new Blob([content]), options);
const readLines = (...lines) => readFile(lines.join('\n'));
const createWorkbook = data => writeXlsxFile(data).toBlob();

describe('file forms', () => {
  test.each([
    ['commas', joinRows(ROWS)],
    ['semicolons', joinRows(ROWS, ';')],
    ['tabs', joinRows(ROWS, '\t')],
    ['a space after each comma', joinRows(ROWS, ', ')],
    ['a byte-order mark', `\uFEFF${joinRows(ROWS)}`],
    ['UTF-16 with a byte-order mark', Buffer.from(`\uFEFF${joinRows(ROWS, '\t')}`, 'utf16le')],
    ['CRLF', joinRows(ROWS, ',', '\r\n')],
    ['CR', joinRows(ROWS, ',', '\r')],
    ['any header case', joinRows([['ACCOUNT_ID', 'name', 'ROLE', 'cLaSs'], ...ROWS.slice(1)])],
    ['a title row', `Riverside, year 7, autumn\n\n${joinRows(ROWS, ';')}`],
    ['empty rows', joinRows(ROWS, ',', '\n\n,,,\n')],
    ['a repeated header', joinRows([...ROWS.slice(0, 2), ROWS[0], ...ROWS.slice(2)])],
    [
      'a delimiter after each account',
      joinRows([ROWS[0], ...ROWS.slice(1).map(row => [...row, ''])]),
    ],
    ['punctuated roles', joinRows(ROWS).replaceAll('student', 'Ｓtudent.')],
    ['decomposed accents', joinRows(ROWS).normalize('NFD')],
    ['reordered columns', joinRows(ROWS.map(cells => cells.toReversed()))],
    ["Chalkbell's own export", formatCsv(ROWS)],
  ])('reads a CSV file with %s', async (_form, content) => {
    expect(await readFile(content)).toMatchObject({ accounts: EXPECTED_ACCOUNTS, skippedRows: [] });
  });

  test('reads an .xlsx workbook with a title row', async () => {
    const { accounts } = await readFile(await createWorkbook([['Year 7'], [], ...ROWS]));
    expect(accounts).toMatchObject(EXPECTED_ACCOUNTS);
    expect(accounts.map(({ rowNumber }) => rowNumber)).toEqual([4, 5, 6]);
  });

  test('reads a numeric ID of a workbook as its digits', async () => {
    const workbook = await createWorkbook([ROWS[0], [45678, 'Amara K.', 'student']]);
    expect((await readFile(workbook)).accounts).toMatchObject([{ loginId: '45678' }]);
  });

  test('reads the template', async () => {
    expect((await readFile(createTemplateCsv())).accounts).toMatchObject([
      { role: 'student', groups: ['7B'] },
      { role: 'teacher', groups: ['7B', '8C'] },
    ]);
  });

  test('reads a OneRoster file, without its disabled and deleted users', async () => {
    const { accounts, skippedRows } = await readLines(
      'sourcedId,status,enabledUser,role,username,userIds,givenName,familyName,email,password',
      'u1,active,true,student,amara.k,{LDAP:1},Amara,Kone,amara@example.org,secret-1',
      'u2,tobedeleted,true,student,mateo.r,,Mateo,Ruiz,,',
      'u3,active,false,student,priya.s,,Priya,Shah,,'
    );
    expect(accounts).toMatchObject([
      { loginId: 'amara.k', displayName: 'Amara Kone', password: 'secret-1' },
    ]);
    expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([3, 4]);
  });

  test('reads a School Data Sync file with the chosen role', async () => {
    const text = 'SIS ID,School SIS ID,First Name,Last Name,Username\n501,9,Jonas,Weber,JWeber';
    expect((await readFile(text, { defaultRole: 'teacher' })).accounts).toMatchObject([
      { loginId: 'JWeber', displayName: 'Jonas Weber', role: 'teacher' },
    ]);
  });

  test('reads 5,000 rows', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => [`id${index}`, 'Mei L.', 'student']);
    expect((await readFile(joinRows([ROWS[0], ...rows]))).accounts).toHaveLength(5000);
  });
});

describe('names', () => {
  test.each([
    ['first name,last name', '伟,李', '李伟'],
    ['name,surname', 'Amara,Kone', 'Amara Kone'],
    ['name', '"Kone, Amara"', 'Kone, Amara'],
    ['name', 'JIŘÍ KŘÍŽ', 'JIŘÍ KŘÍŽ'],
    ['name', 'Lukáš\u00A0Novák', 'Lukáš Novák'],
    ['name', 'علی\u200Cرضا', 'علی\u200Cرضا'],
    ['name', '=Amara', '=Amara'],
  ])('reads the columns %s with %s as %s', async (titles, cells, displayName) => {
    const { accounts } = await readLines(`id,role,${titles}`, `abc,student,${cells}`);
    expect(accounts).toMatchObject([{ displayName }]);
  });
});

describe('skipped rows', () => {
  test.each([
    [',Amara,student,', /account ID is missing/],
    ['ab,Amara,student,', /at least 3/],
    ['abc,,student,', /name is missing/],
    ['abc,#N/A,student,', /name is missing/],
    ['abc,Amara,,', /role is missing/],
    ['abc,Amara,guardian,', /“guardian” is not student or teacher/],
    ['abc,Amara,student,short', /password needs at least 6/],
    ['1.23457E+11,Amara,student,', /rounded the account ID/],
    ['abc,JosÃ© Ruiz,student,', /garbled/],
    ['abc,?? ???,student,', /garbled/],
    ['abc,Kone, Amara,student,', /more cells/],
    ['Total:,86 students,student,', /is a total/],
    ['abc,13001,student,', /has no letters/],
    ['"abc\ndef",Amara,student,', /line break/],
    ['FIRST,Amara,student,', /already in row 2/],
  ])('reports the row %s by its number', async (line, reason) => {
    const contents = await readLines('id,name,role,password', 'first,Mei,student,', '', line);
    expect(contents.accounts).toHaveLength(1);
    expect(contents.skippedRows).toEqual([{ rowNumber: 4, reason: expect.stringMatching(reason) }]);
  });

  test('keeps every class of a person who is listed once per class', async () => {
    const lines = ['id,name,role,class', 'abc,Mei,student,7B', 'abc,Mei,student,Choir'];
    expect((await readLines(...lines)).accounts).toMatchObject([{ groups: ['7B', 'Choir'] }]);
  });

  test('reports an ID that a workbook turned into a date', async () => {
    const dateCell = { value: new Date(2024, 2, 1), format: 'd-mmm' };
    const workbook = await createWorkbook([ROWS[0], [dateCell, 'Mei', 'student']]);
    expect((await readFile(workbook)).skippedRows[0].reason).toMatch(/into a date/);
  });
});

describe('refused files', () => {
  const tooManyRows = Array.from({ length: MAX_ROW_COUNT + 1 }, () => ROWS[1]);

  test.each([
    ['Windows-1252 text', Buffer.from(joinRows(ROWS.slice(0, 2)), 'latin1'), /Line 2.*CSV UTF-8/],
    ['an empty file', '', /is empty/],
    ['a file without a header', joinRows(ROWS.slice(1)), /column titles/],
    ['last names without first names', 'id,surname,role\nabc,Kone,student', /First name/],
    ['a file without accounts', ROWS[0].join(), /no accounts/],
    ['a repeated column', 'id,name,Name,role\nabc,Mei,Amara,student', /2 and 3 are both/],
    ['an unclosed quote', 'id,name,role\nabc,"Mei,student\ndef,Amara,student', /Row 2.*quotation/],
    ['an .xls workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0]), /\.xls workbook/],
    ['a damaged workbook', 'PK\u0003\u0004 truncated', /damaged/],
    ['over 20,000 rows', joinRows([ROWS[0], ...tooManyRows]), /limit of 20,000/],
    ['over 10 MB', Buffer.alloc(10 * 2 ** 20 + 1), /limit of 10 MB/],
  ])('names the cause for %s', async (_form, content, message) => {
    await expect(readFile(content)).rejects.toThrow(message);
  });

  test('asks for a role when the file has no role column', async () => {
    await expect(readLines('id,name', 'abc,Mei')).rejects.toThrow(MissingRoleError);
  });

  test('refuses a workbook with several sheets of accounts', async () => {
    const workbook = await createWorkbook(['7A', '7B'].map(sheet => ({ sheet, data: ROWS })));
    await expect(readFile(workbook)).rejects.toThrow(/“7A”, “7B”/);
  });

  test('refuses a workbook whose leading zeros are only a number format', async () => {
    const paddedCell = { value: 123, format: '00000' };
    const workbook = await createWorkbook([ROWS[0], [paddedCell, 'Mei', 'student']]);
    await expect(readFile(workbook)).rejects.toThrow(/Row 2.*zeros/);
  });
});
