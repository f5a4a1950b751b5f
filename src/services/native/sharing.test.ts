import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ base64: 'JVBERg==' })),
}));

function getSharedOptions() {
  return Share.open.mock.lastCall[0];
}

it('shares a link without failing on dismissal', async () => {
  await sharing.shareLink({ url: 'https://example.com/l/a', message: 'Live' });

  expect(getSharedOptions()).toEqual({
    url: 'https://example.com/l/a',
    message: 'Live',
    failOnCancel: false,
  });
});

it('renders a PDF at A4', async () => {
  await sharing.sharePdf({ fileName: 'statement', html: '<p>£5</p>' });

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>£5</p>', width: 595, height: 842 }),
  );
});

it.each([
  ['android', '1-2 week'],
  ['ios', '1-2 week.pdf'],
])('on %s shares a PDF with filename=%s', async (platform, filename) => {
  Platform.OS = platform;

  await sharing.sharePdf({ fileName: '1/2 week', html: '<p>£5</p>' });

  expect(getSharedOptions()).toEqual({
    url: 'data:application/pdf;base64,JVBERg==',
    type: 'application/pdf',
    filename,
    useInternalStorage: true,
    failOnCancel: false,
  });
});

it('rejects when rendering yields no PDF', async () => {
  generatePDF.mockResolvedValueOnce({ base64: '', filePath: '/a.pdf' });

  await expect(sharing.sharePdf({ fileName: 'a', html: 'a' })).rejects.toThrow(
    'no base64',
  );
});

it.each(['Grön 🥟,£5', '\uFEFFGrön 🥟,£5'])(
  'encodes the CSV %j as UTF-8 with one byte order mark',
  async content => {
    await sharing.shareCsv({ fileName: 'statement', content });

    const [header, base64] = getSharedOptions().url.split(',');
    expect(header).toBe('data:text/csv;base64');
    expect(Buffer.from(base64, 'base64').toString()).toBe('\uFEFFGrön 🥟,£5');
  },
);
