import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { lightTheme } from '@app/theme';
import type { Sharing } from '../types';

// Hermes has these globals, but React Native's types omit them.
declare const btoa: (binary: string) => string;
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const A4_POINTS = { width: 595, height: 842 };
const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

// The library writes a data URL to a file with the given name. The PDF
// library's own file has random digits in its name on Android.
async function shareFile(
  fileName: string,
  extension: keyof typeof MIME_TYPES,
  base64: string,
): Promise<void> {
  const baseName = fileName.replace(/[/\\:*?"<>|]/g, '-');
  await Share.open({
    url: `data:${MIME_TYPES[extension]};base64,${base64}`,
    type: MIME_TYPES[extension],
    // Only Android appends the extension.
    filename: Platform.OS === 'android' ? baseName : `${baseName}.${extension}`,
    // The library's FileProvider does not expose the external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export const sharing: Sharing = {
  async shareLink({ url, message }) {
    await Share.open({ url, message, failOnCancel: false });
  },

  async sharePdf({ fileName, html }) {
    const { base64, filePath } = await generatePDF({
      html,
      ...A4_POINTS,
      base64: true,
      // Only iOS reads these two. Its default page colour is beige.
      bgColor: lightTheme.colors.surface,
      padding: 24,
    });
    if (!base64) {
      throw new Error(
        `generatePDF returned no base64 for filePath=${filePath}`,
      );
    }
    await shareFile(fileName, 'pdf', base64);
  },

  async shareCsv({ fileName, content }) {
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    const markedContent = content.replace(/^\uFEFF?/, '\uFEFF');
    await shareFile(fileName, 'csv', encodeBase64(markedContent));
  },
};
