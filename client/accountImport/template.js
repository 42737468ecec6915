import { formatCsv } from '../admin/formatCsv.js';

export function createTemplateCsv() {
  return formatCsv([
    ['Account ID', 'Name', 'Role', 'Class', 'Password (optional)'],
    ['example.student', 'Example Student', 'student', '7B', ''],
    ['example.teacher', 'Example Teacher', 'teacher', '7B; 8C', ''],
  ]);
}
