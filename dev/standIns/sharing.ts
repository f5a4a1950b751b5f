import type { Sharing } from '@services/types';

import { records } from './state';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  async shareLink(link) {
    records.shares.push({ kind: 'link', ...link });
    console.info(`Shared link: ${link.url}`);
  },
  // A page cannot render a PDF, so this downloads the HTML that it is made from.
  async sharePdf(file) {
    records.shares.push({ kind: 'pdf', ...file });
    downloadFile(`${file.fileName}.html`, file.html);
  },
  async shareCsv(file) {
    records.shares.push({ kind: 'csv', ...file });
    downloadFile(`${file.fileName}.csv`, file.content);
  },
};
