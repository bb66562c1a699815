import { openOfd } from '@shipiao/documents';
import { invoiceFieldsSchema } from '@shipiao/domain';
import { isFileError } from '@shipiao/recognition';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPdf } from '../fixtures';
import { createZip, renderOfd, renderXml } from '../fixtures/files';
import {
  createAnnotationFiles,
  createOfd,
  createSignatureFiles,
  JBIG2_IMAGE,
} from '../fixtures/files/ofd-features';

const sample = createSampleInvoice('vat_electronic');

const VALUE_PATTERN = /(?<==")[^"]*|(?<=>)[^<\n]+|-?\d+(?:\.\d+)?/g;
const EXTREME_VALUES = [
  '',
  '0',
  '-1',
  '1e-300',
  '999999',
  '1e308',
  'NaN',
  'g 999999999 1',
  '../../..',
  '&#0;',
  '9'.repeat(400),
];

/** Each mutation edits a Latin-1 string, in which a character is a byte. */
const MUTATORS = {
  replaceByte: (text, index, { byte }) =>
    text.slice(0, index) + String.fromCharCode(byte) + text.slice(index + 1),
  deleteRange: (text, index, { byte }) => text.slice(0, index) + text.slice(index + byte),
  repeatRange: (text, index, { byte }) => text.slice(0, index + byte) + text.slice(index),
  replaceValue: (text, index, { value }) => {
    const matches = [...text.matchAll(VALUE_PATTERN)];
    const match = matches[index % matches.length];
    return match
      ? text.slice(0, match.index) + value + text.slice(match.index + match[0].length)
      : text;
  },
};

const mutationsArbitrary = fc.array(
  fc.record({
    // Replacing values keeps the XML well-formed, and so reaches the code behind the parser.
    name: fc.oneof(fc.constant('replaceValue'), fc.constantFrom(...Object.keys(MUTATORS))),
    fileIndex: fc.noBias(fc.nat()),
    offset: fc.noBias(fc.nat()),
    byte: fc.nat(255),
    value: fc.constantFrom(...EXTREME_VALUES),
  }),
  { minLength: 1, maxLength: 3 },
);

function mutateBytes(bytes, mutation) {
  const text = Buffer.from(bytes).toString('latin1');
  return Buffer.from(
    MUTATORS[mutation.name](text, mutation.offset % text.length, mutation),
    'latin1',
  );
}

function mutateEntries(zipBytes, mutations) {
  const files = unzipSync(zipBytes);
  const names = Object.keys(files);
  for (const mutation of mutations) {
    const name = names[mutation.fileIndex % names.length];
    files[name] = mutateBytes(files[name], mutation);
  }
  return createZip(files);
}

function checkMutations(numRuns, readMutatedFile) {
  const property = fc.asyncProperty(mutationsArbitrary, (mutations) =>
    readMutatedFile(mutations).catch((error) => {
      if (!isFileError(error)) throw error;
    }),
  );
  return fc.assert(property, { numRuns });
}

async function expectValidFields(bytes) {
  for (const fields of await recognizeFields(bytes)) invoiceFieldsSchema.parse(fields);
}

async function createOfdWithEveryFeature() {
  const path =
    '<PathObject Boundary="5 5 50 50" Fill="true" DashPattern="1 2" Alpha="128"><AbbreviatedData>M 0 0 L 9 0 Q 1 2 3 4 B 1 2 3 4 5 6 A 5 5 0 0 1 9 9 C</AbbreviatedData></PathObject>';
  const text =
    '<TextObject Size="4" HScale="1" CTM="1 0 0 1 0 0"><TextCode X="1" Y="5" DeltaX="g 2 4" DeltaY="0 1">发票A</TextCode></TextObject>';
  return createOfd({
    layers: `<Layer DrawParam="2">${path}${text}<CompositeObject ResourceID="5"/></Layer>`,
    resources: `<Group><DrawParam ID="1" Relative="2" LineWidth="1"><FillColor Value="1 2 3"/></DrawParam><DrawParam ID="2" Relative="1"/><MultiMedia ID="9"><MediaFile>image</MediaFile></MultiMedia><CompositeGraphicUnit ID="5"><Content>${path}</Content></CompositeGraphicUnit></Group>`,
    files: {
      'Doc_0/image': JBIG2_IMAGE,
      ...createAnnotationFiles('<ImageObject CTM="9 0 0 9 0 0" ResourceID="9"/>', '0 0 9 9'),
      ...createSignatureFiles(await createOfd({ layers: text }), '9 9 30 20'),
    },
  });
}

test.each(['digital_special', 'vat_electronic', 'train_electronic', 'air_electronic'])(
  'A mutated %s XML gives valid fields or a file error',
  async (template) => {
    const bytes = renderXml(createSampleInvoice(template));
    await checkMutations(250, (mutations) =>
      expectValidFields(mutations.reduce(mutateBytes, bytes)),
    );
  },
);

test('An OFD with a mutated container gives valid fields or a file error', async () => {
  const bytes = await renderOfd(sample);
  await checkMutations(150, (mutations) => expectValidFields(mutations.reduce(mutateBytes, bytes)));
});

test('An OFD with mutated parts gives valid fields or a file error', async () => {
  const bytes = await renderOfd(sample);
  await checkMutations(60, (mutations) => expectValidFields(mutateEntries(bytes, mutations)));
});

test('An OFD with mutated parts is drawn or gives a file error', async () => {
  const bytes = await createOfdWithEveryFeature();
  await checkMutations(250, async (mutations) => {
    const document = await openOfd(mutateEntries(bytes, mutations));
    const image = await document.renderPage(0, { maxSide: 50 });
    expect(image.data).toHaveLength(image.width * image.height * 3);
  });
});

test.each([renderPdf, renderOfd, renderXml])(
  'A truncated %o file is reported as corrupt',
  async (render) => {
    const bytes = await render(sample);
    for (const fraction of [0.1, 0.5, 0.9, 0.99]) {
      const truncatedBytes = bytes.subarray(0, Math.floor(bytes.length * fraction));
      await expect(recognizeFile(truncatedBytes)).rejects.toMatchObject({ code: 'corrupt_file' });
    }
  },
);
