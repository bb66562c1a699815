import { describe, expect, it } from 'vitest';

import { loadSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/shipiao';

describe('loadSettings', () => {
  it('listens on loopback by default', () => {
    const settings = loadSettings({ DATABASE_URL });
    expect(settings).toMatchObject({ host: '127.0.0.1', inboxHost: '127.0.0.1' });
  });

  it('treats a blank variable as unset', () => {
    expect(loadSettings({ DATABASE_URL, PORT: ' ' }).port).toBe(3000);
  });

  it('names every invalid variable in one error', () => {
    expect(() => loadSettings({ INBOX_PORT: 'smtp' })).toThrow(/DATABASE_URL.*INBOX_PORT/s);
  });

  it('rejects a certificate without its key', () => {
    const environment = { DATABASE_URL, INBOX_TLS_CERT_FILE: import.meta.filename };
    expect(() => loadSettings(environment)).toThrow('INBOX_TLS_KEY_FILE: Required');
  });
});
