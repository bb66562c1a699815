import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { TEST_IDENTITY_TOKENS } from '../../dev/test-accounts';
import { startFakeAppleServer } from '../fakes/apple-server';
import { createSampleInvoice, renderPhoto } from '../fixtures';
import { renderOfd } from '../fixtures/files';
import { signIn } from '../support/api-client';
import { startPartialUpload } from '../support/api-client-upload';
import { sendMail } from '../support/mail-client';
import { BUILD_DIRECTORY, buildServer, spawnServer } from '../support/test-server-process';
import { createTestStorage } from '../support/test-server-storage';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const WORKER_ENV = { RECOGNITION_WORKERS: '1', RECOGNITION_THREADS: '1', DOCUMENT_WORKERS: '1' };

const sample = createSampleInvoice('digital_ordinary');
const ofd = await renderOfd(sample);

const runningServers = [];
let storage;
let apple;
let server;
let secondServer;

async function startServer() {
  const serverProcess = await spawnServer(storage, apple, WORKER_ENV);
  runningServers.push(serverProcess);
  return serverProcess;
}

beforeAll(async () => {
  storage = await createTestStorage();
  apple = await startFakeAppleServer();
  await buildServer();
  [server, secondServer] = await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await Promise.all(runningServers.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await Promise.all([apple.stop(), storage.remove()]);
});

describe('the production build', () => {
  it('holds source from the server and the packages only', async () => {
    const workspaceParents = new Set();
    for (const name of (await readdir(BUILD_DIRECTORY)).filter((file) => file.endsWith('.js'))) {
      const { sources } = JSON.parse(await readFile(path.join(BUILD_DIRECTORY, `${name}.map`)));
      for (const source of sources) {
        const sourcePath = path.relative(REPOSITORY_DIRECTORY, path.join(BUILD_DIRECTORY, source));
        workspaceParents.add(sourcePath.split(path.sep)[0]);
      }
    }
    expect([...workspaceParents].sort()).toEqual(['apps', 'packages']);
  });

  it('refuses a test login', async () => {
    await expect(signIn(server.url, TEST_IDENTITY_TOKENS.demo)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('recognizes a photo', async () => {
    const client = await server.signIn();
    const [invoice] = await client.importFile(await renderPhoto(sample));
    expect(invoice.invoiceNumber).toBe(sample.fields.invoiceNumber);
  });

  it('never reports an invoice as genuine without a gateway', async () => {
    const client = await server.signIn();
    const [{ id }] = await client.importFile(ofd);
    expect((await client.updateInvoice(id, { status: 'saved' })).verifyStatus).toBe('failed');
  });

  it('logs no token, file key or invoice content', async () => {
    const client = await server.signIn();
    const [{ id, originalFileKey, invoiceNumber, sellerName }] = await client.importFile(ofd);
    await client.downloadFile(originalFileKey);
    await client.updateInvoice(id, { sellerName });
    await client.deleteInvoice(id);
    await expect.poll(() => server.logLines.join()).toContain('DELETE');

    for (const secret of [client.token, originalFileKey, invoiceNumber, sellerName]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });
});

describe('two servers that start together on an empty database', () => {
  it("serve each other's invoices and files", async () => {
    const client = await server.signIn();
    const [{ id }] = await client.importFile(ofd);

    const secondClient = await secondServer.signIn(client.user.appleSub);

    expect((await secondClient.fetch(`/invoices/${id}/pages/0`)).status).toBe(200);
  });
});

describe('shutdown', () => {
  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    const drainingServer = await startServer();
    const upload = await startPartialUpload(await drainingServer.signIn(), ofd);

    const exitCode = drainingServer.stop('SIGTERM');
    await expect.poll(() => drainingServer.logLines.join()).toContain('Draining');

    expect(await upload.finish()).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('loses no mail when a server is killed right after accepting it', async () => {
    const killedServer = await startServer();
    const client = await server.signIn();
    const message = { to: client.user.inboxAddress, attachments: [{ content: ofd }] };

    await sendMail(killedServer.inboxPort, message);
    await killedServer.stop('SIGKILL');

    await expect.poll(() => client.listInvoices(), { timeout: 90_000 }).toHaveLength(1);
  });
});
