import { saveUpload } from '@shipiao/server/files/save-upload';

import { seedInvoices } from './database-seed';
import { renderPdf, renderPhoto, type SampleInvoice } from '../fixtures';
import { renderOfd, renderXml } from '../fixtures/files';

import type { Invoice } from '@shipiao/domain';
import type { InvoiceLocation } from '@shipiao/recognition';
import type { ServerContext } from '@shipiao/server';

const RENDERERS = { image: renderPhoto, pdf: renderPdf, ofd: renderOfd, xml: renderXml };
const WHOLE_PAGE: PageRegion = { pageIndex: 0, rotationDegrees: 0, crop: null };

type PageRegion = InvoiceLocation['pages'][number];

export interface SampleFile {
  sample: SampleInvoice;
  format: keyof typeof RENDERERS;
  /** Defaults to `sample` rendered in `format`. */
  content?: Uint8Array;
  region?: PageRegion;
}

/** Inserts one saved invoice per file, each with its own original, bypassing recognition. */
export async function seedSampleFiles(
  context: ServerContext,
  userId: string,
  files: SampleFile[],
): Promise<Invoice[]> {
  const overridesList = [];
  for (const { sample, format, content, region = WHOLE_PAGE } of files) {
    const upload = { fileName: 'invoice', content: content ?? (await RENDERERS[format](sample)) };
    const fileKey = await saveUpload(context, userId, upload);
    overridesList.push({
      ...sample.fields,
      fileKey,
      location: { entryIndexes: [], format, pages: [region] },
    });
  }
  return seedInvoices(context, userId, overridesList);
}
