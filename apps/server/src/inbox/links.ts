import { MAX_MAIL_BYTES } from '@shipiao/domain';
import got from 'got';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';

import { SECOND_MS } from '../durations';

const MAX_LINK_COUNT = 12;
const MAX_REDIRECT_COUNT = 5;
const DOWNLOAD_TIMEOUT_MS = 20 * SECOND_MS;

// The tax authority's links have no extension and name the format in a query parameter.
const FILE_LINK_PATTERN = /[./=](?:pdf|ofd|xml|zip)\b/i;
const UNSUBSCRIBE_LINK_PATTERN = /unsub|opt-?out/i;

export function isFileLink(url: string): boolean {
  return FILE_LINK_PATTERN.test(url);
}

/**
 * Splits a message's links into those to download and the file links beyond the limit. A link that
 * names no file can still redirect to one, so it is tried if the attachments held no invoice.
 */
export function selectLinks(
  links: string[],
  hasAttachedInvoice: boolean,
): { selectedLinks: string[]; excessLinks: string[] } {
  const fileLinks = links.filter(isFileLink);
  const otherLinks = hasAttachedInvoice
    ? []
    : links.filter((url) => !isFileLink(url) && !UNSUBSCRIBE_LINK_PATTERN.test(url));
  return {
    selectedLinks: [...fileLinks, ...otherLinks].slice(0, MAX_LINK_COUNT),
    excessLinks: fileLinks.slice(MAX_LINK_COUNT),
  };
}

/** Downloads `url`. The agents check the resolved address of each connection, redirects included. */
export async function downloadLink(
  url: string,
  addressFilter?: RequestFilteringAgentOptions,
): Promise<Buffer> {
  const responseStream = got.stream(url, {
    agent: {
      http: new RequestFilteringHttpAgent(addressFilter),
      https: new RequestFilteringHttpsAgent(addressFilter),
    },
    maxRedirects: MAX_REDIRECT_COUNT,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });

  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of responseStream) {
    byteCount += chunk.length;
    if (byteCount > MAX_MAIL_BYTES) throw new Error(`Response exceeds ${MAX_MAIL_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
