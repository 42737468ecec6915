import writeXlsxFile from 'write-excel-file/universal';

import { readAccountFile } from './readAccountFile.js';

const readFile = content => readAccountFile(new Blob([content]), { defaultRole: 'student' });
const readLines = (...lines) => readFile(lines.join('\n'));

describe('columns', () => {
  test.each([
    ['Student ID,First Name,Last Name,Teacher Name,Class', '1001,Ana,Diaz,Mr Smith,7B'],
    ['Student ID,Student First Name,Student Last Name,Teacher Name', '1001,Ana,Diaz,Mr Smith'],
    ['ID,Name,Teacher ID', '1001,Ana Diaz,T001'],
    ['Student Number,Name,Teacher ID', '1001,Ana Diaz,T001'],
    ['ID,Name (Teacher),Name', '1001,Mr Smith,Ana Diaz'],
    ['Name (Parent),Email (Parent),Student ID,First name,Last name', 'Eva,e@x.org,1001,Ana,Diaz'],
    ['ID,Name,First name,Last name', '1001,Eva Diaz,Ana,Diaz'],
    ['ID,Name,First name,Last name', '1001,Ana Diaz,,Diaz'],
    ['ID,Name,Last Name', '1001,Ana Diaz,Diaz'],
    ['ID,Name,First Name', '1001,Ana Diaz,Ana'],
    ['ID,Name,First Name', '1001,Diaz,Ana'],
    ['Teacher ID,Teacher Name', '1001,Ana Diaz'],
  ])("reads the person's own ID and name from %s with %s", async (header, line) => {
    const { accounts } = await readLines(header, line);
    expect(accounts).toMatchObject([{ loginId: '1001', displayName: 'Ana Diaz' }]);
  });

  test.each(['Student ID,Teacher Name', 'Teacher ID,Student Name', 'ID,Name (Parent)'])(
    "refuses %s, which has another person's column in place of the student's",
    async header => {
      await expect(readLines(header, '1001,Eva')).rejects.toThrow(/No row of column titles/);
    }
  );

  test.each(['Teacher ID,Name,Class', 'Student ID,Class,Name'])(
    'refuses a second table titled %s, naming its row',
    async header => {
      const lines = ['Student ID,Name,Class', '1001,Ana,7B', '', header, '1002,Bo,Li'];
      await expect(readLines(...lines)).rejects.toThrow(/Row 4 starts a second table/);
    }
  );
});

describe('garbled names', () => {
  const encodings = ['windows-1252', 'macintosh'];
  const names = ['Trương', 'Nguyễn', 'Ștefan', 'անա', 'ππ', 'José', 'María', 'Иван', 'کم', '李伟'];

  test.each(encodings.flatMap(encoding => names.map(name => [name, encoding])))(
    'skips %s after it was read as %s',
    async (name, encoding) => {
      const garbledName = new TextDecoder(encoding).decode(new TextEncoder().encode(name));
      const { skippedRows } = await readLines('id,name', `abc,${garbledName}`);
      expect(skippedRows).toMatchObject([{ reason: expect.stringMatching(/garbled/) }]);
    }
  );

  test.each(['TrÆ°Æ¡ng', 'È˜tefan', 'Õ¡Õ¶Õ¡', 'Ï€Ï€', 'Jos√©', 'JosÃ'])('skips %s', async name => {
    expect((await readLines('id,name', `abc,${name}`)).accounts).toEqual([]);
  });

  test.each([...names, 'JOSÉ’S', 'MATÚŠ', 'Tomáš’s', 'JOÃO', 'N’écho', 'Gal·la', 'Œdipe', 'ÍÑIGO'])(
    'keeps %s',
    async displayName => {
      const { accounts } = await readLines('id,name', `abc,${displayName}`);
      expect(accounts).toMatchObject([{ displayName }]);
    }
  );
});

describe('number formats', () => {
  const createWorkbook = (idFormat, otherFormat) =>
    writeXlsxFile([
      ['ID', 'Name', 'Other'],
      [{ value: 123, format: idFormat }, 'Ana', { value: 5, format: otherFormat }],
    ]).toBlob();

  test.each(['00000_ ', '00000;@', '#00000', '"S"00000', '\\S00000', '"S"0', '[Blue]000\\-00'])(
    'refuses a numeric ID in the format %s',
    async format => {
      await expect(readFile(await createWorkbook(format))).rejects.toThrow(/Row 2.*zeros/);
    }
  );

  test.each(['0.00', '#,##0.00\\ "kr"', '"$"0', '0_ ;\\-0', 'dd\\-mm\\-yyyy', '0.00E+00'])(
    'reads a numeric ID beside a column in the format %s',
    async format => {
      const { accounts } = await readFile(await createWorkbook(undefined, format));
      expect(accounts).toMatchObject([{ loginId: '123' }]);
    }
  );
});

describe('passwords', () => {
  const readPasswordRow = cell => readLines('id,name,password', `abc,Ana,${cell}`);

  test.each(['#SECRET', '#ABCDEF!', "'123456", "'=secret", '------', 'two  words'])(
    'keeps %s as it is',
    async password => {
      expect((await readPasswordRow(password)).accounts).toMatchObject([{ password }]);
    }
  );

  test.each(['', ' ', 'N/A'])('reads "%s" as no password', async cell => {
    expect((await readPasswordRow(cell)).accounts).toMatchObject([{ password: null }]);
  });

  test.each([
    ['#VALUE!', /spreadsheet error/],
    ['#N/A', /spreadsheet error/],
    ['secret-1 ', /ends with a space/],
    ['secret\u200B1', /invisible character/],
  ])('reports "%s" and does not replace it', async (cell, reason) => {
    const { skippedRows } = await readPasswordRow(cell);
    expect(skippedRows).toMatchObject([{ reason: expect.stringMatching(reason) }]);
  });

  test('does not count the space after each comma as part of the password', async () => {
    const { accounts } = await readLines('id, name, password', 'abc, Ana, secret-1');
    expect(accounts).toMatchObject([{ password: 'secret-1' }]);
  });
});
