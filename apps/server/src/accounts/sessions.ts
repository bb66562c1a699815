import { randomBytes } from 'node:crypto';

import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { sessions, users, type UserRow } from './tables';
import { ApiError } from '../http/api-error';
import { computeSha256 } from '../sha256';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { App } from '../http/app';
import type { FastifyRequest } from 'fastify';

const TOKEN_BYTE_COUNT = 32;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from authentication. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    /** Unset on public routes. */
    user: UserRow;
  }
}

function getTokenHash(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError('unauthorized', 'A bearer token is required');
  return computeSha256(token);
}

/** Returns a new session token. Only its hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.insert(sessions).values({ userId, tokenHash: computeSha256(token) });
  return token;
}

export async function deleteSession(db: Database, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, getTokenHash(request)));
}

/** Requires a session on every route that is not marked `isPublic`, before its body is read. */
export function registerAuthentication(app: App, { db }: ServerContext): void {
  const userQuery = db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('find_session_user');

  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const [user] = await userQuery.execute({ tokenHash: getTokenHash(request) });
    if (!user) throw new ApiError('unauthorized', 'The bearer token matches no session');
    request.user = user;
  });
}
