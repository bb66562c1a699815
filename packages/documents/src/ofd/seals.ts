import { fromBER, IA5String, Integer, OctetString, Sequence, type AsnType } from 'asn1js';

import { isUsableNumber, parseBox } from './attributes';
import { listPages, type OfdBody, type PageReference } from './body';
import { findFile, findPart, unpackOfd, type OfdPart } from './package';
import { readPage } from './page';
import { detectFormat } from '../detect-format';
import { ignoreDocumentError } from '../errors';
import { multiplyMatrices, type Matrix, type Rect } from '../geometry';
import { findChild, getChildren, getText } from '../xml';

import type { OfdObject } from './model';
import type { UnpackQuota } from '../zip';

function listSignatures({ entryPart, element }: OfdBody): OfdPart[] {
  const indexPart = findPart(entryPart, getText(findChild(element, 'Signatures')));
  if (!indexPart) return [];
  return getChildren(indexPart.root, 'Signature')
    .map((signature) => findPart(indexPart, signature.getAttribute('BaseLoc')))
    .filter((part) => part !== undefined);
}

/** Finds SEQUENCE { type, data, width, height }, whose position depends on the seal's version. */
function findPictureData(node: AsnType): Uint8Array | undefined {
  if (!(node instanceof Sequence)) return undefined;
  const members = node.valueBlock.value;
  const [type, data, width] = members;
  if (type instanceof IA5String && data instanceof OctetString && width instanceof Integer) {
    return data.valueBlock.valueHexView;
  }
  return members.map(findPictureData).find((picture) => picture !== undefined);
}

function parsePicture(der: Uint8Array | undefined): Uint8Array | undefined {
  try {
    return der && findPictureData(fromBER(der, { parseEmbedded: false }).result);
  } catch {
    // asn1js throws on a malformed time or string value. The page is then drawn without its seal.
    return undefined;
  }
}

function findSealPicture(signature: OfdPart): Uint8Array | undefined {
  const readPicture = (...path: string[]): Uint8Array | undefined =>
    parsePicture(findFile(signature, getText(findChild(signature.root, ...path))));
  return readPicture('SignedValue') ?? readPicture('SignedInfo', 'Seal', 'BaseLoc');
}

/** The picture is an image or a nested OFD. Its declared type is sometimes wrong. */
async function createSealObjects(
  picture: Uint8Array,
  { x, y, width, height }: Rect,
  quota: UnpackQuota,
): Promise<OfdObject[]> {
  if ((await detectFormat(picture)) !== 'ofd') {
    const matrix: Matrix = [width, 0, 0, height, x, y];
    return [{ type: 'image', matrix, bytes: picture, opacity: 1, isOverprinted: true }];
  }
  const [reference] = listPages(await unpackOfd(picture, quota));
  if (!reference) return [];
  const page = readPage(reference);
  const placement: Matrix = [width / page.width, 0, 0, height / page.height, x, y];
  return page.objects
    .map((object) => ({ ...object, matrix: multiplyMatrices(object.matrix, placement) }))
    .filter((object) => object.matrix.every(isUsableNumber));
}

/** Returns the seals that digital signatures stamp on a page. Signatures are not verified. */
export async function readSeals(page: PageReference, quota: UnpackQuota): Promise<OfdObject[]> {
  const seals = listSignatures(page.body).flatMap((signature) => {
    const boxes = getChildren(findChild(signature.root, 'SignedInfo'), 'StampAnnot')
      .filter((stamp) => stamp.getAttribute('PageRef') === page.id)
      .map((stamp) => parseBox(stamp.getAttribute('Boundary')));
    const picture = boxes.length > 0 ? findSealPicture(signature) : undefined;
    if (!picture) return [];
    return boxes.map((box) => createSealObjects(picture, box, quota).catch(ignoreDocumentError));
  });
  return (await Promise.all(seals)).flatMap((objects) => objects ?? []);
}
