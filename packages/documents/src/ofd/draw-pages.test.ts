import {
  createAnnotationFiles,
  createOfd,
  createSignatureFiles,
  createSolidPng,
  JBIG2_IMAGE,
} from '@shipiao/test/fixtures/files/ofd-features';
import { getPixelColor } from '@shipiao/test/fixtures/files/pixels';
import { readPdfPageTexts } from '@shipiao/test/support/document-readers';
import { expect, test } from 'vitest';

import { openOfd } from './open-ofd';
import { convertToSvgPath } from './path-data';

const IMAGE_RESOURCES =
  '<MultiMedias><MultiMedia ID="9"><MediaFile>image</MediaFile></MultiMedia></MultiMedias>';
const RIGHT_HALF = '50 0 50 100';

function createFilledPage(color = '') {
  const data = '<AbbreviatedData>M 0 0 L 100 0 L 100 100 L 0 100 C</AbbreviatedData>';
  return `<PathObject Fill="true">${color && `<FillColor Value="${color}"/>`}${data}</PathObject>`;
}

/** Returns the colors at the centers of the left and right halves of the page. */
async function renderHalves(markup) {
  const image = await (await openOfd(await createOfd(markup))).renderPage(0, { maxSide: 100 });
  return [getPixelColor(image, 0.25, 0.5), getPixelColor(image, 0.75, 0.5)];
}

test('In path data, B is a cubic curve and C closes the path', () => {
  expect(convertToSvgPath('M 0 0 B 1 2 3 4 5 6 C')).toBe('M 0 0 C 1 2 3 4 5 6 Z');
});

test('The converted PDF keeps its text', async () => {
  const layers = '<TextObject Size="4"><TextCode X="10" Y="10">电子A1</TextCode></TextObject>';
  const pdf = await (await openOfd(await createOfd({ layers }))).convertToPdf();
  expect(await readPdfPageTexts(pdf)).toEqual(['电子A1']);
});

test('A color is inherited from the layer through a chain of draw parameters', async () => {
  const resources =
    '<DrawParams><DrawParam ID="1"><FillColor Value="0 0 255"/></DrawParam><DrawParam ID="2" Relative="1"/></DrawParams>';
  const layers = `<Layer DrawParam="2">${createFilledPage()}</Layer>`;
  expect(await renderHalves({ layers, resources })).toEqual(['#00f', '#00f']);
});

test('A JBIG2 image is drawn', async () => {
  const layers = '<ImageObject CTM="100 0 0 100 0 0" ResourceID="9"/>';
  const files = { 'Doc_0/image': JBIG2_IMAGE };
  expect(await renderHalves({ layers, resources: IMAGE_RESOURCES, files })).toEqual([
    '#fff',
    '#000',
  ]);
});

test('An image that cannot be decoded is left out', async () => {
  const layers = `${createFilledPage('0 0 255')}<ImageObject Boundary="${RIGHT_HALF}" ResourceID="9"/>`;
  const files = { 'Doc_0/image': 'not an image' };
  expect(await renderHalves({ layers, resources: IMAGE_RESOURCES, files })).toEqual([
    '#00f',
    '#00f',
  ]);
});

test('A seal in an annotation is drawn inside its appearance', async () => {
  const files = {
    'Doc_0/image': await createSolidPng('red'),
    ...createAnnotationFiles('<ImageObject Boundary="0 0 50 100" ResourceID="9"/>', RIGHT_HALF),
  };
  expect(await renderHalves({ resources: IMAGE_RESOURCES, files })).toEqual(['#fff', '#f00']);
});

test('A signature seal that is a nested OFD is scaled into its stamp', async () => {
  const seal = await createOfd({ layers: createFilledPage('255 0 0') });
  expect(await renderHalves({ files: createSignatureFiles(seal, RIGHT_HALF) })).toEqual([
    '#fff',
    '#f00',
  ]);
});

test('An opaque signature seal does not hide the page beneath it', async () => {
  const files = createSignatureFiles(await createSolidPng('yellow'), RIGHT_HALF);
  expect(await renderHalves({ layers: createFilledPage('0 255 255'), files })).toEqual([
    '#0ff',
    '#0f0',
  ]);
});
