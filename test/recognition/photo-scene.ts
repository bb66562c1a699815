import { KEY_FIELD_NAMES, type InvoiceFields } from '@shipiao/domain';
import sharp from 'sharp';

import { renderPhoto, type PhotoOptions, type SampleInvoice } from '../fixtures';

import type { Size } from '@shipiao/documents';

interface Placement extends PhotoOptions {
  sample: SampleInvoice;
  left: number;
  top: number;
}

/** Renders a JPEG of invoices on a plain sheet. An invoice may extend past the edges. */
export async function renderScene(size: Size, placements: readonly Placement[]): Promise<Buffer> {
  const layers = await Promise.all(
    placements.map(async ({ sample, left, top, ...options }) => ({
      input: await renderPhoto(sample, options),
      left,
      top,
    })),
  );
  return sharp({ create: { ...size, channels: 3, background: '#e4e1da' } })
    .composite(layers)
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function pickKeyFields({ fields }: { fields: InvoiceFields }): Partial<InvoiceFields> {
  return Object.fromEntries(KEY_FIELD_NAMES.map((name) => [name, fields[name]]));
}
