import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { decodeHTML, decodeHTMLAttribute } from 'entities';
import LinkifyIt from 'linkify-it';
import PostalMime, { type Attachment, type Email } from 'postal-mime';

import { ApiError } from '../http/api-error';
import { computeSha256 } from '../sha256';

import type { Upload } from '../files/save-upload';

const MAX_FORWARD_DEPTH = 3;

const HREF_PATTERN = /\shref\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;
const TAG_PATTERN = /<[^<>]*>/g;
// Chinese text often follows a URL without a space.
const CJK_PUNCTUATION_PATTERN = /[，。；：！？（）【】“”]/g;

const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

interface MailParts {
  attachments: Upload[];
  links: string[];
}

export interface ParsedMail extends MailParts {
  /** Equal for redeliveries, which differ only in their Received headers. */
  fingerprint: string;
  fromAddress: string | undefined;
}

function findLinks({ html = '', text = '' }: Email): string[] {
  const anchorUrls = (html.match(TAG_PATTERN) ?? [])
    .filter((tag) => /^<a\s/i.test(tag))
    .map((tag) => decodeHTMLAttribute(HREF_PATTERN.exec(tag)?.slice(1).join('') ?? '').trim());
  const visibleText = `${text} ${decodeHTML(html.replace(TAG_PATTERN, ' '))}`
    .replace(CJK_PUNCTUATION_PATTERN, ' ')
    .replace(/(?<=\p{Script=Han})(?=https?:)/gu, ' ');
  const textUrls = (linkify.match(visibleText) ?? []).map((match) => match.url);
  return [...anchorUrls, ...textUrls].filter((url) => /^https?:/i.test(url) && URL.canParse(url));
}

function isForwardedMail({ mimeType, filename }: Attachment): boolean {
  return mimeType === 'message/rfc822' || /\.eml$/i.test(filename ?? '');
}

/** A logo or banner of the HTML body. */
function isEmbeddedImage({ mimeType, related }: Attachment): boolean {
  return related === true && mimeType.startsWith('image/');
}

async function collectParts(email: Email, depth: number): Promise<MailParts> {
  const parts: MailParts[] = [{ attachments: [], links: findLinks(email) }];
  for (const attachment of email.attachments) {
    if (isEmbeddedImage(attachment)) continue;
    // `content` is a string only with an `attachmentEncoding` option.
    const content = new Uint8Array(attachment.content as ArrayBuffer);
    const forwardedEmail =
      isForwardedMail(attachment) && depth < MAX_FORWARD_DEPTH
        ? await PostalMime.parse(content).catch(() => null)
        : null;
    parts.push(
      forwardedEmail
        ? await collectParts(forwardedEmail, depth + 1)
        : { attachments: [{ fileName: attachment.filename ?? '', content }], links: [] },
    );
  }
  return {
    attachments: parts.flatMap((part) => part.attachments),
    links: [...new Set(parts.flatMap((part) => part.links))],
  };
}

/** Lists the attachments and body links of a stored message and of the messages it forwards. */
export async function parseMailFile(filePath: string): Promise<ParsedMail> {
  const email = await PostalMime.parse(await readFile(filePath)).catch(() => {
    throw new ApiError('corrupt_file', 'The message is not valid MIME');
  });
  const parts = await collectParts(email, 0);
  const attachmentHashes = parts.attachments.map(({ content }) => computeSha256(content));
  // Without a Message-ID, a redelivery cannot be told from a deliberate second message.
  const identity = [email.messageId ?? randomUUID(), parts.links, attachmentHashes];
  return {
    ...parts,
    fingerprint: computeSha256(JSON.stringify(identity)),
    fromAddress: email.from?.address,
  };
}
