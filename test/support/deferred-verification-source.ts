import { EventEmitter, once } from 'node:events';

import { createFakeVerificationSource } from '../fakes/verification-source';

import type { VerificationSource } from '@shipiao/server';

interface DeferredVerificationSource extends VerificationSource {
  getPendingCount(): number;
  respondToPending(): void;
}

/** Creates a fake source whose checks stay pending until `respondToPending` is called. */
export function createDeferredVerificationSource(): DeferredVerificationSource {
  const source = createFakeVerificationSource();
  const events = new EventEmitter();

  return {
    name: source.name,
    async verifyInvoice(invoice) {
      await once(events, 'respond');
      return source.verifyInvoice(invoice);
    },
    getPendingCount: () => events.listenerCount('respond'),
    respondToPending: () => events.emit('respond'),
  };
}
