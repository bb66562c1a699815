import { listPages, readOfdAttachments, type OfdBody, type PageReference } from './body';
import { drawPages } from './draw-pages';
import { readCustomData, readCustomTags } from './metadata';
import { findFile, unpackOfd } from './package';
import { readPage } from './page';
import { readSeals } from './seals';
import { DocumentError } from '../errors';
import { multiplyMatrices, POINTS_PER_MILLIMETER, type Matrix } from '../geometry';
import {
  createGlyph,
  type Glyph,
  type NamedValue,
  type PagedDocument,
  type PageText,
  type PdfPage,
} from '../paged-document';
import { renderPdfPage } from '../pdf/open-pdf';
import { createUnpackQuota, type UnpackQuota } from '../zip';

import type { OfdPage, OfdText } from './model';
import type { RasterImage } from '../raster-image';

const MILLIMETERS_TO_POINTS: Matrix = [POINTS_PER_MILLIMETER, 0, 0, POINTS_PER_MILLIMETER, 0, 0];

function createGlyphs({ characters, fontSize, matrix }: OfdText): Glyph[] {
  const objectMatrix = multiplyMatrices(matrix, MILLIMETERS_TO_POINTS);
  return characters.map(({ text, x, y, advance }) => {
    const emMatrix = multiplyMatrices([fontSize, 0, 0, fontSize, x, y], objectMatrix);
    return createGlyph(text, advance / fontSize, emMatrix);
  });
}

class OfdDocument implements PagedDocument {
  readonly pageCount: number;
  private readonly bodies: OfdBody[];
  private readonly pageCache = new Map<PageReference, OfdPage>();

  constructor(
    private readonly references: PageReference[],
    private readonly quota: UnpackQuota,
  ) {
    this.pageCount = references.length;
    this.bodies = [...new Set(references.map((reference) => reference.body))];
  }

  extractText(pageIndex: number): PageText {
    const { width, height, objects } = this.loadPage(this.getReference(pageIndex));
    return {
      width: width * POINTS_PER_MILLIMETER,
      height: height * POINTS_PER_MILLIMETER,
      glyphs: objects.filter((object) => object.type === 'text').flatMap(createGlyphs),
    };
  }

  async renderPage(pageIndex: number, options: { maxSide: number }): Promise<RasterImage> {
    const page = await this.getPdfPage(pageIndex);
    return renderPdfPage(page.bytes, page.pageIndex, options);
  }

  async getPdfPage(pageIndex: number): Promise<PdfPage> {
    return { bytes: await this.convertToPdf([this.getReference(pageIndex)]), pageIndex: 0 };
  }

  async convertToPdf(references = this.references): Promise<Buffer> {
    const pages = references.map(async (reference) => {
      const page = this.loadPage(reference);
      return { ...page, objects: [...page.objects, ...(await readSeals(reference, this.quota))] };
    });
    return drawPages(await Promise.all(pages));
  }

  readAttachments(): Uint8Array[] {
    return this.bodies.flatMap(readOfdAttachments);
  }

  readMetadata(): NamedValue[][] {
    return this.bodies.map((body) => {
      const references = this.references.filter((reference) => reference.body === body);
      const pagesById = new Map(references.map((page) => [page.id, this.loadPage(page)]));
      return [...readCustomData(body), ...readCustomTags(body, pagesById)];
    });
  }

  close(): void {
    this.pageCache.clear();
  }

  private getReference(pageIndex: number): PageReference {
    const reference = this.references[pageIndex];
    if (reference) return reference;
    throw new RangeError(`pageIndex ${pageIndex} is out of range for ${this.pageCount} pages.`);
  }

  private loadPage(reference: PageReference): OfdPage {
    const page = this.pageCache.get(reference) ?? readPage(reference);
    this.pageCache.set(reference, page);
    return page;
  }
}

export async function openOfd(
  bytes: Uint8Array,
  quota: UnpackQuota = createUnpackQuota(),
): Promise<OfdDocument> {
  const packageRoot = await unpackOfd(bytes, quota);
  if (findFile(packageRoot, 'Encryptions.xml')) {
    throw new DocumentError('password_protected', 'The OFD is encrypted.');
  }
  return new OfdDocument(listPages(packageRoot), quota);
}
