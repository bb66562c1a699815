// File systems allow 255 bytes, and a character takes up to 4 in UTF-8.
const MAX_BASE_NAME_LENGTH = 60;

// Reserved by a file system, or by java.net.URI, which Android parses file URIs with.
const RESERVED_CHARACTERS = /[\p{Cc}"#%*/:<>?[\\\]^`{|}]/gu;

/** Makes user text safe as a file name and keeps the extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+/, '');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') || '_'}${extension}`;
}
