import { createRecognizer, type Recognizer } from '@shipiao/recognition';
import { afterAll } from 'vitest';

import type { InvoiceFields } from '@shipiao/domain';

const recognizer = await createRecognizer();
afterAll(() => recognizer.dispose());

export const recognizeFile: Recognizer['recognize'] = recognizer.recognize;

export async function recognizeFields(bytes: Uint8Array): Promise<InvoiceFields[]> {
  return (await recognizeFile(bytes)).map((invoice) => invoice.fields);
}
