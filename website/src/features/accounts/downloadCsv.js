import { downloadFile } from '../../utils/downloadFile.js';

export function downloadCsv(fileName, text) {
  downloadFile(fileName, new Blob([text], { type: 'text/csv;charset=utf-8' }));
}
