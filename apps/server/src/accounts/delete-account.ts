import { eq } from 'drizzle-orm';

import { revokeAppleGrantJob } from './apple-grant';
import { sessions, users } from './tables';
import { getSingleRow } from '../database/rows';
import { HOUR_MS } from '../durations';
import { enqueueJob, type Job } from '../jobs/job';

import type { UserTransaction } from '../database/user-transaction';

export const purgeAccountJob: Job<{ userId: string }> = {
  name: 'purge_account',
  async run({ db, fileStore }, { userId }) {
    await db.delete(users).where(eq(users.id, userId));
    await fileStore.deleteUserDirectory(userId);
  },
};

/** Ends the sessions and the mailbox immediately, and queues the removal of all data. */
export async function deleteAccount({ db, userId }: UserTransaction): Promise<void> {
  const { appleRefreshToken } = await db
    .update(users)
    .set({ deletedAt: new Date(), inboxEnabled: false })
    .where(eq(users.id, userId))
    .returning()
    .then(getSingleRow);
  await db.delete(sessions).where(eq(sessions.userId, userId));

  if (appleRefreshToken !== null) {
    await enqueueJob(db, revokeAppleGrantJob, { refreshToken: appleRefreshToken });
  }
  await enqueueJob(db, purgeAccountJob, { userId });
  // A request that was in flight during the first purge can still write a file.
  await enqueueJob(db, purgeAccountJob, { userId }, { delayMs: HOUR_MS });
}
