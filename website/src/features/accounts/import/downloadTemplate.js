import { createTemplateCsv } from '@chalkbell/client/accountImport/template';

import { downloadCsv } from '../downloadCsv.js';

export const downloadTemplate = () => downloadCsv('chalkbell-accounts.csv', createTemplateCsv());
