import { createZip } from '@shipiao/test/fixtures/files/zip';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { detectFormat } from './detect-format';

test.each(['jpeg', 'png', 'webp', 'tiff'])('A %s file is an image', async (format) => {
  const image = sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } });
  expect(await detectFormat(await image.toFormat(format).toBuffer())).toBe('image');
});

test('A PDF may have other bytes before its header', async () => {
  expect(await detectFormat(Buffer.from('\r\n\r\n%PDF-1.7\n'))).toBe('pdf');
});

test('XML needs no declaration', async () => {
  expect(await detectFormat(Buffer.from('\n<root/>'))).toBe('xml');
});

test('A ZIP is an OFD only if OFD.xml is at its root', async () => {
  expect(await detectFormat(createZip({ 'a.txt': 'a', 'OFD.xml': '<OFD/>' }))).toBe('ofd');
  expect(await detectFormat(createZip({ 'nested/OFD.xml': '<OFD/>' }))).toBe('zip');
});

test('An empty file is reported as empty', async () => {
  await expect(detectFormat(new Uint8Array())).rejects.toMatchObject({ code: 'empty_file' });
});

test.each([
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
  ['HTML', Buffer.from('<!DOCTYPE html><html><body>Link expired</body></html>')],
  ['RAR', Buffer.from('Rar!\x1a\x07\x01\x00', 'latin1')],
  ['Office', createZip({ '[Content_Types].xml': '<Types/>' })],
])('The error for an unsupported %s file names the format', async (name, bytes) => {
  await expect(detectFormat(bytes)).rejects.toMatchObject({
    code: 'unsupported_format',
    message: expect.stringContaining(name),
  });
});
