import { failOverdueChecksJob } from '@shipiao/server/verification/jobs';
import { verificationRecords } from '@shipiao/server/verification/tables';
import { expect, it } from 'vitest';

import { createDeferredVerificationSource } from '../support/deferred-verification-source';
import { setUpTestServer } from '../support/test-server-hooks';
import { createVerificationScenario } from '../support/verification-scenario';

const verificationSource = createDeferredVerificationSource();
const getServer = setUpTestServer({ verificationSource });

async function startPendingCheck() {
  const scenario = await createVerificationScenario(getServer());
  const pendingResult = scenario.verifyInvoice();
  await expect.poll(verificationSource.getPendingCount).toBe(1);

  function completeCheck() {
    verificationSource.respondToPending();
    return pendingResult;
  }
  return { ...scenario, completeCheck };
}

it('a result that arrives after a key field was edited is discarded', async () => {
  const { updateInvoice, getInvoice, completeCheck } = await startPendingCheck();
  await updateInvoice({ totalAmount: 1 });
  expect(await completeCheck()).toMatchObject({ verifyStatus: 'unchecked' });
  expect(await getInvoice()).toMatchObject({ verifyStatus: 'unchecked', verifiedAt: null });
});

it('a result for an invoice that was deleted meanwhile answers 404', async () => {
  const { client, invoice, completeCheck } = await startPendingCheck();
  await client.deleteInvoice(invoice.id);
  await expect(completeCheck()).rejects.toMatchObject({ status: 404 });
});

it('a check past its deadline becomes failed', async () => {
  const { getInvoice, completeCheck } = await startPendingCheck();
  const { context } = getServer();
  await context.db.update(verificationRecords).set({ requestedAt: new Date(0) });
  await failOverdueChecksJob.run(context);
  expect(await getInvoice()).toMatchObject({ verifyStatus: 'failed' });
  await completeCheck();
});

it('a check within its deadline stays checking', async () => {
  const { getInvoice, completeCheck } = await startPendingCheck();
  await failOverdueChecksJob.run(getServer().context);
  expect(await getInvoice()).toMatchObject({ verifyStatus: 'checking' });
  await completeCheck();
});
