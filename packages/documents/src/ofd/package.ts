import { posix } from 'node:path';

import { DocumentError } from '../errors';
import { parseOptionalXml, parseXml, type XmlElement } from '../xml';
import { openZip, type UnpackQuota } from '../zip';

/** File contents by absolute path. Paths are lower-cased: references often get the case wrong. */
type PackageFiles = Map<string, Uint8Array>;

/** The base that a file reference is resolved against. */
export interface OfdDirectory {
  files: PackageFiles;
  directory: string;
}

/** A parsed XML file of the package. */
export interface OfdPart extends OfdDirectory {
  root: XmlElement;
}

function resolvePath(directory: string, location: string): string {
  return posix.resolve(directory, location.trim().replaceAll('\\', '/')).toLowerCase();
}

/** Some writers omit the leading slash of a path that starts at the package root. */
function findPath({ files, directory }: OfdDirectory, location: string | null): string {
  const path = resolvePath(directory, location ?? '');
  return files.has(path) ? path : resolvePath('/', location ?? '');
}

export async function unpackOfd(bytes: Uint8Array, quota: UnpackQuota): Promise<OfdDirectory> {
  const entries = (await openZip(bytes, quota)).filter((entry) => entry.unpackedByteCount > 0);
  const contents = await Promise.all(
    entries.map(async (entry) => [resolvePath('/', entry.name), await entry.read()] as const),
  );
  return { files: new Map(contents), directory: '/' };
}

export function getSubdirectory(base: OfdDirectory, location: string | null): OfdDirectory {
  return { files: base.files, directory: resolvePath(base.directory, location ?? '') };
}

export function findFile(base: OfdDirectory, location: string | null): Uint8Array | undefined {
  return base.files.get(findPath(base, location));
}

function createPart(base: OfdDirectory, location: string | null, root: XmlElement): OfdPart {
  return { files: base.files, directory: posix.dirname(findPath(base, location)), root };
}

/** Returns undefined for a missing or malformed part. Dangling references are common. */
export function findPart(base: OfdDirectory, location: string | null): OfdPart | undefined {
  const bytes = findFile(base, location);
  const root = bytes && parseOptionalXml(bytes);
  return root && createPart(base, location, root);
}

export function requirePart(base: OfdDirectory, location: string | null): OfdPart {
  const bytes = findFile(base, location);
  if (!bytes) throw new DocumentError('corrupt_file', 'The OFD is missing a document or a page.');
  return createPart(base, location, parseXml(bytes));
}
