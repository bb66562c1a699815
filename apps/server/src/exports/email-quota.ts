import { getBeijingDate, MAX_DAILY_EMAIL_COUNT } from '@shipiao/domain';
import { and, eq, lt, sql } from 'drizzle-orm';

import { dailyEmailCounts } from './tables';
import { ApiError } from '../http/api-error';

import type { UserScope } from '../database/user-transaction';

/** Runs `sendEmail` if the user has quota left today. A failed attempt does not count. */
export async function runWithEmailQuota(
  { db, userId }: UserScope,
  sendEmail: () => Promise<void>,
): Promise<void> {
  const date = getBeijingDate();
  // One conditional statement keeps the limit exact under concurrent requests.
  const reservations = await db
    .insert(dailyEmailCounts)
    .values({ userId, date, count: 1 })
    .onConflictDoUpdate({
      target: [dailyEmailCounts.userId, dailyEmailCounts.date],
      set: { count: sql`${dailyEmailCounts.count} + 1` },
      setWhere: lt(dailyEmailCounts.count, MAX_DAILY_EMAIL_COUNT),
    })
    .returning();
  if (reservations.length === 0) {
    throw new ApiError(
      'email_limit_reached',
      `An account can send at most ${MAX_DAILY_EMAIL_COUNT} e-mails per day.`,
    );
  }

  try {
    await sendEmail();
  } catch (error) {
    await db
      .update(dailyEmailCounts)
      .set({ count: sql`${dailyEmailCounts.count} - 1` })
      .where(and(eq(dailyEmailCounts.userId, userId), eq(dailyEmailCounts.date, date)));
    throw error;
  }
}
