import type { FastifyReply } from 'fastify';

/** Sends a rendered page. A stored file never changes, so clients can cache its pages forever. */
export function sendPageImage(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  return reply
    .type('image/jpeg')
    .header('cache-control', 'private, max-age=31536000, immutable')
    .send(jpeg);
}
