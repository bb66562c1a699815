import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { callbackify } from 'node:util';

import { MAX_MAIL_BYTES } from '@shipiao/domain';
import { and, eq } from 'drizzle-orm';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import {
  SMTPServer,
  type SMTPServerAddress,
  type SMTPServerDataStream,
  type SMTPServerOptions,
  type SMTPServerSession,
} from 'smtp-server';

import { logMessage } from './message-log';
import { acceptMail } from './process-mail';
import { users } from '../accounts/tables';
import { isAnyOf } from '../database/conditions';
import { runUserTransaction } from '../database/user-transaction';
import { HOUR_MS, SECOND_MS } from '../durations';

import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import type { AddressInfo } from 'node:net';

// Each connection can buffer one message of MAX_MAIL_BYTES.
const MAX_CONNECTION_COUNT = 50;
const MAX_RECIPIENT_COUNT = 20;
// One host of a mail provider delivers to many users, so its limit is a multiple of a mailbox's.
const SENDER_LIMIT_FACTOR = 20;
const CLOSE_TIMEOUT_MS = 5 * SECOND_MS;

/** An SMTP reply. The sender retries after a 4xx code and gives up after a 5xx code. */
class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

function createTlsOptions({ inboxTlsCertFile, inboxTlsKeyFile }: Settings): SMTPServerOptions {
  // Without a certificate, smtp-server would offer STARTTLS with its publicly known default key.
  if (!inboxTlsCertFile || !inboxTlsKeyFile) return { disabledCommands: ['AUTH', 'STARTTLS'] };
  return {
    disabledCommands: ['AUTH'],
    cert: readFileSync(inboxTlsCertFile),
    key: readFileSync(inboxTlsKeyFile),
  };
}

/** Reads the stream to its end. Returns null if the message exceeds the size limit. */
async function readMessage(stream: SMTPServerDataStream): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) chunks.push(chunk);
  }
  return stream.sizeExceeded ? null : Buffer.concat(chunks);
}

/** Receives mail for the users' collection addresses, and for no other recipient. */
export class SmtpListener {
  readonly #server: SMTPServer;
  readonly #mailboxLimiter: RateLimiterMemory;
  readonly #senderLimiter: RateLimiterMemory;

  constructor(private readonly context: ServerContext) {
    const { inboxDomain, inboxMessagesPerHour: points } = context.settings;
    const duration = HOUR_MS / SECOND_MS;
    this.#mailboxLimiter = new RateLimiterMemory({ points, duration });
    this.#senderLimiter = new RateLimiterMemory({ points: points * SENDER_LIMIT_FACTOR, duration });

    this.#server = new SMTPServer({
      ...createTlsOptions(context.settings),
      name: inboxDomain,
      size: MAX_MAIL_BYTES,
      maxClients: MAX_CONNECTION_COUNT,
      maxRecipients: MAX_RECIPIENT_COUNT,
      closeTimeout: CLOSE_TIMEOUT_MS,
      disableReverseLookup: true,
      onRcptTo: callbackify((recipient: SMTPServerAddress, session: SMTPServerSession) =>
        this.#checkRecipient(recipient, session).catch((error) => this.#throwSmtpError(error)),
      ),
      onData: callbackify((stream: SMTPServerDataStream, session: SMTPServerSession) =>
        this.#receiveMessage(stream, session).catch((error) => this.#throwSmtpError(error)),
      ),
    });
    this.#server.on('error', (err) => context.log.warn({ err }, 'SMTP connection failed'));
  }

  /** Starts listening and returns the port. */
  async start(): Promise<number> {
    const { inboxHost, inboxPort } = this.context.settings;
    const socketServer = this.#server.listen(inboxPort, inboxHost);
    await once(socketServer, 'listening');
    return (socketServer.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  #throwSmtpError(error: unknown): never {
    if (error instanceof SmtpError) throw error;
    this.context.log.error({ err: error }, 'Mail could not be accepted');
    throw new SmtpError(451, 'Temporary failure; try again later');
  }

  async #findUserIds(recipients: SMTPServerAddress[]): Promise<string[]> {
    const addresses = recipients.map(({ address }) => address.toLowerCase());
    const rows = await this.context.db
      .select({ id: users.id })
      .from(users)
      .where(and(isAnyOf(users.inboxAddress, addresses), eq(users.inboxEnabled, true)));
    return rows.map((row) => row.id);
  }

  async #checkRecipient(recipient: SMTPServerAddress, session: SMTPServerSession): Promise<void> {
    const throwRateLimitError = (): never => {
      throw new SmtpError(450, 'Too many messages; try again later');
    };
    await this.#senderLimiter.consume(session.remoteAddress).catch(throwRateLimitError);
    const [userId] = await this.#findUserIds([recipient]);
    if (userId === undefined) throw new SmtpError(550, 'No such mailbox');
    await this.#mailboxLimiter.consume(userId).catch(throwRateLimitError);
  }

  async #receiveMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { mailFrom, rcptTo } = session.envelope;
    const envelopeSender = mailFrom ? mailFrom.address : '';
    const content = await readMessage(stream);

    for (const userId of await this.#findUserIds(rcptTo)) {
      if (content) {
        await acceptMail(this.context, { userId, envelopeSender }, content);
      } else {
        await runUserTransaction(this.context.db, userId, (tx) =>
          logMessage(tx, { fromAddress: envelopeSender, result: 'rejected' }),
        );
      }
    }
    if (!content) throw new SmtpError(552, `Message exceeds ${MAX_MAIL_BYTES / 1024 ** 2} MB`);
  }
}
