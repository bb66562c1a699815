import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { streamArchive } from './stream-archive';

test('an unreadable file fails the archive instead of being left out', async () => {
  const source = { path: `${import.meta.filename}.missing` };
  const archive = streamArchive([{ baseName: 'invoice', extension: 'pdf', source }]);
  await expect(buffer(archive)).rejects.toMatchObject({ code: 'ENOENT' });
});
