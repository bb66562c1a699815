import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_INVOICES, renderDemoInvoice, SAMPLE_FILES } from './demo-invoices';

/** Writes the sample files that `outputDirectory` does not contain yet. */
export async function writeSampleFiles(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, sample] of SAMPLE_FILES.entries()) {
    const filePath = path.join(outputDirectory, `${sample.template}.${sample.format}`);
    // The seeds continue after those of the demo account, so no sample is a duplicate there.
    const seed = DEMO_INVOICES.length + index;
    if (!existsSync(filePath)) await writeFile(filePath, await renderDemoInvoice(sample, seed));
  }
}
