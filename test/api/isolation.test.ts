import {
  accountEndpoints,
  buyerProfileEndpoints,
  folderEndpoints,
  reimbursementEndpoints,
} from '@shipiao/domain';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { createSampleInvoice, renderPdf } from '../fixtures';
import { createJsonRequest } from '../support/api-client';
import { seedInvoices } from '../support/database-seed';
import { sendMail } from '../support/mail-client';
import { listStoredPaths } from '../support/test-server-files';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/apple', 'POST /auth/apple/callback'];
/** These take no id and act on the caller's own account. */
const SELF_ROUTES = [
  'DELETE /account',
  'DELETE /auth/session',
  'POST /buyer-profiles',
  'POST /files',
  'POST /folders',
];
const REIMBURSEMENT_DETAILS = { title: '差旅', purpose: '出差' };

/** Creates a user with a record of every type. */
async function createAccount() {
  const server = getServer();
  const client = await server.signIn();
  const attachments = [{ content: await renderPdf(createSampleInvoice('digital_ordinary')) }];
  await sendMail(server.inboxPort, { to: client.user.inboxAddress, attachments });
  await server.waitForJobs();
  const [invoice] = await client.listInvoices();
  const [deletedInvoice] = await seedInvoices(server.context, client.user.id, [{}]);
  await client.deleteInvoice(deletedInvoice.id);

  const createRecord = async ({ create }, body) => (await client.request(create, { body })).id;
  const idByCollection = {
    invoices: invoice.id,
    files: invoice.originalFileKey,
    folders: await createRecord(folderEndpoints, { name: '差旅' }),
    'buyer-profiles': await createRecord(buyerProfileEndpoints, {
      title: '示例',
      taxId: '1'.repeat(15),
    }),
    reimbursements: await createRecord(reimbursementEndpoints, {
      ...REIMBURSEMENT_DETAILS,
      invoiceIds: [invoice.id],
    }),
  };
  const allIds = [client.user.id, deletedInvoice.id, ...Object.values(idByCollection)];
  return { client, idByCollection, allIds };
}

/** Returns every row of every table that mentions `userId`. */
async function dumpUserRows(userId) {
  const { db } = getServer().context;
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const dump = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(sql`
      select record::text from ${sql.identifier(tablename)} record
      where record::text like ${`%${userId}%`}`);
    dump.push(...rows.map((row) => row.record));
  }
  return dump.sort();
}

/** Returns the method and path of `route`, with the ids of `account` as its parameters. */
function resolveRoute(route, account) {
  const [method, pathPattern] = route.split(' ');
  const id = account.idByCollection[pathPattern.split('/')[1]];
  if (pathPattern.includes('{')) expect(id, `an id for ${route}`).toBeDefined();
  return { method, path: pathPattern.replace('{pageIndex}', '0').replace(/\{\w+\}/, id) };
}

/** Lists `[route, body]` pairs whose body refers to records of `account`. */
function listBodyReferences(account, ownInvoiceId) {
  const { invoices: invoiceId, folders: folderId, files: fileKey } = account.idByCollection;
  const invoiceIds = [invoiceId];
  return [
    ['POST /invoices/recognize', { fileKey, source: 'file' }],
    ['POST /invoices/delete', { invoiceIds }],
    ['POST /invoices/move', { invoiceIds, folderId: null }],
    ['POST /invoices/move', { invoiceIds: [ownInvoiceId], folderId }],
    ['POST /invoices/move/undo', { folderId: null, previousFolders: [{ folderId, invoiceIds }] }],
    ['PATCH /invoices/{id}', { folderId }],
    ['POST /reimbursements', { ...REIMBURSEMENT_DETAILS, invoiceIds }],
    ['PATCH /reimbursements/{id}', { invoiceIds }],
    ['PATCH /reimbursements/{id}', { addedInvoiceIds: invoiceIds }],
    ['POST /exports', { content: 'originals', invoiceIds }],
    ['POST /exports/email', { key: fileKey, to: 'accountant@example.com' }],
    ['POST /prints', { invoiceIds }],
  ];
}

let routes;
let owner;
let otherUser;
let ownerRows;
let bodyReferences;

beforeAll(async () => {
  const { paths } = await (await fetch(`${getServer().url}/openapi.json`)).json();
  routes = Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .filter((route) => !PUBLIC_ROUTES.includes(route));
  owner = await createAccount();
  otherUser = await createAccount();
  ownerRows = await dumpUserRows(owner.client.user.id);
  bodyReferences = listBodyReferences(owner, otherUser.idByCollection.invoices);
});

const hasPathParameter = (route) => route.includes('{');
const isListRoute = (route) => route.startsWith('GET') && !hasPathParameter(route);

describe('every route in the OpenAPI document', () => {
  it('is covered by this file', () => {
    const coveredRoutes = [...SELF_ROUTES, ...bodyReferences.map(([route]) => route)];
    const uncoveredRoutes = routes.filter(
      (route) => !hasPathParameter(route) && !isListRoute(route) && !coveredRoutes.includes(route),
    );
    expect(uncoveredRoutes).toEqual([]);
  });

  it.each([
    ['no token', {}],
    ['an unknown token', { authorization: 'Bearer unknown' }],
  ])('answers 401 to a request with %s', async (_description, headers) => {
    expect.hasAssertions();
    for (const route of routes) {
      const { method, path } = resolveRoute(route, owner);
      expect((await fetch(getServer().url + path, { method, headers })).status, route).toBe(401);
    }
  });

  it("answers 404 to another user's id in the path, and changes nothing", async () => {
    for (const route of routes.filter(hasPathParameter)) {
      const { method, path } = resolveRoute(route, owner);
      const init = createJsonRequest(method, method === 'PATCH' ? {} : undefined);
      expect((await otherUser.client.fetch(path, init)).status, route).toBe(404);
    }
    expect(await dumpUserRows(owner.client.user.id)).toEqual(ownerRows);
  });

  it("answers 404 to another user's id in the body, and changes nothing", async () => {
    for (const [route, body] of bodyReferences) {
      const { method, path } = resolveRoute(route, otherUser);
      const response = await otherUser.client.fetch(path, createJsonRequest(method, body));
      expect(response.status, route).toBe(404);
    }
    expect(await dumpUserRows(owner.client.user.id)).toEqual(ownerRows);
  });

  it("lists none of another user's records", async () => {
    for (const route of [...routes.filter(isListRoute), 'GET /invoices?since=0']) {
      const response = await otherUser.client.fetch(resolveRoute(route, otherUser).path);
      expect(response.status, route).toBe(200);
      expect(await response.text(), route).not.toMatch(new RegExp(owner.allIds.join('|')));
    }
  });
});

describe('the purge of a deleted account', () => {
  let deletedUserId;
  beforeAll(async () => {
    const { client } = await createAccount();
    deletedUserId = client.user.id;
    await client.request(accountEndpoints.delete);
    await getServer().waitForJobs();
  });

  it('leaves no row of the user in any table', async () => {
    expect(await dumpUserRows(deletedUserId)).toEqual([]);
  });

  it('leaves no file of the user', async () => {
    expect(await listStoredPaths(getServer(), deletedUserId)).toEqual([]);
  });

  it("keeps other users' rows", async () => {
    expect(ownerRows).not.toEqual([]);
    expect(await dumpUserRows(owner.client.user.id)).toEqual(ownerRows);
  });
});
