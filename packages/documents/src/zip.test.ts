import { createZip } from '@shipiao/test/fixtures/files/zip';
import { expect, test } from 'vitest';

import { openZip } from './zip';

// Offsets in a central directory header.
const FLAGS_OFFSET = 8;
const CRC_OFFSET = 16;
const UNPACKED_SIZE_OFFSET = 24;

function createPatchedZip(offset, value) {
  const bytes = createZip({ 'a.txt': 'a'.repeat(1000) });
  bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + offset);
  return bytes;
}

test('An encrypted entry is reported as password-protected', async () => {
  const [entry] = await openZip(createPatchedZip(FLAGS_OFFSET, 1));
  await expect(entry.read()).rejects.toMatchObject({ code: 'password_protected' });
});

test('An entry with a wrong checksum is reported as corrupt', async () => {
  const [entry] = await openZip(createPatchedZip(CRC_OFFSET, 1));
  await expect(entry.read()).rejects.toMatchObject({ code: 'corrupt_file' });
});

test('An entry cannot unpack to more than its declared size', async () => {
  const [entry] = await openZip(createPatchedZip(UNPACKED_SIZE_OFFSET, 10));
  await expect(entry.read()).rejects.toMatchObject({ code: 'corrupt_file' });
});

test('An archive may have 1,000 entries but not more', async () => {
  const createEntries = (length) =>
    createZip(Object.fromEntries(Array.from({ length }, (_, index) => [`${index}.txt`, ''])));
  expect(await openZip(createEntries(1000))).toHaveLength(1000);
  await expect(openZip(createEntries(1001))).rejects.toMatchObject({ code: 'archive_too_large' });
});

test('Archives that share a quota cannot exceed it together', async () => {
  const bytes = createZip({ 'a.txt': 'a'.repeat(600) });
  const quota = { remainingBytes: 1000 };
  await openZip(bytes, quota);
  await expect(openZip(bytes, quota)).rejects.toMatchObject({ code: 'archive_too_large' });
});
