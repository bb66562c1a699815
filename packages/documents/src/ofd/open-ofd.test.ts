import { createZip } from '@shipiao/test/fixtures/files';
import { createOfd } from '@shipiao/test/fixtures/files/ofd-features';
import { expect, test } from 'vitest';

import { openOfd } from './open-ofd';
import { POINTS_PER_MILLIMETER } from '../geometry';

const toMillimeters = (points) => Math.round(points / POINTS_PER_MILLIMETER);

async function extractGlyphs(textCode, attributes = '') {
  const layers = `<TextObject Boundary="10 20 50 50" Size="4" ${attributes}>${textCode}</TextObject>`;
  return (await openOfd(await createOfd({ layers }))).extractText(0).glyphs;
}

test('DeltaX and DeltaY position characters, with "g" repeating a step', async () => {
  const glyphs = await extractGlyphs(
    '<TextCode X="1" Y="3.44" DeltaX="g 2 5 -10" DeltaY="g 2 0 6">甲乙丙丁</TextCode>',
  );
  expect(glyphs.map(({ box }) => [box.x, box.y].map(toMillimeters))).toEqual([
    [11, 20],
    [16, 20],
    [21, 20],
    [11, 26],
  ]);
});

test('A repeat count is limited to the length of the text', async () => {
  expect(await extractGlyphs('<TextCode DeltaX="g 999999 1">甲乙</TextCode>')).toHaveLength(2);
});

test('A CTM rotates text', async () => {
  const [glyph] = await extractGlyphs('<TextCode>甲</TextCode>', 'CTM="0 1 -1 0 0 0"');
  expect(glyph.angleDegrees).toBe(90);
});

test('References resolve regardless of letter case, slash direction and a leading slash', async () => {
  const document = await openOfd(
    createZip({
      'OFD.xml': '<OFD><DocBody><DocRoot>/doc\\DOCUMENT.xml</DocRoot></DocBody></OFD>',
      'Doc/Document.xml': '<Document><Pages><Page BaseLoc="./page.XML"/></Pages></Document>',
      'Doc/Page.xml': '<Page><Area><PhysicalBox>0 0 80 50</PhysicalBox></Area></Page>',
    }),
  );
  expect(toMillimeters(document.extractText(0).width)).toBe(80);
});

test('A page file that the document does not list is ignored', async () => {
  const bytes = await createOfd({ files: { 'Doc_0/Page_1.xml': '<Page/>' } });
  expect((await openOfd(bytes)).pageCount).toBe(1);
});

test('A custom tag joins the text of all objects that it references', async () => {
  const createText = (id, text) =>
    `<TextObject ID="${id}" Size="3"><TextCode>${text}</TextCode></TextObject>`;
  const references = [7, 8].map((id) => `<ObjectRef PageRef="1000">${id}</ObjectRef>`).join('');
  const bytes = await createOfd({
    layers: createText(7, '¥') + createText(8, '12.00'),
    files: {
      'Doc_0/CustomTags.xml':
        '<CustomTags><CustomTag><FileLoc>T.xml</FileLoc></CustomTag></CustomTags>',
      'Doc_0/T.xml': `<:root xmlns:=""><Total>${references}</Total></:root>`,
    },
  });
  expect((await openOfd(bytes)).readMetadata()).toEqual([[{ name: 'Total', value: '¥12.00' }]]);
});

test('A composite object that contains itself is reported as corrupt', async () => {
  const layers = '<CompositeObject ResourceID="5"/>';
  const resources = `<Units><CompositeGraphicUnit ID="5"><Content>${layers}</Content></CompositeGraphicUnit></Units>`;
  const document = await openOfd(await createOfd({ layers, resources }));
  expect(() => document.extractText(0)).toThrow('nesting levels');
});

test('A page with more than 50,000 characters is rejected', async () => {
  await expect(extractGlyphs(`<TextCode>${'a'.repeat(50_001)}</TextCode>`)).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test('An encrypted OFD is reported as password-protected', async () => {
  const bytes = await createOfd({ files: { 'Encryptions.xml': '<Encryptions/>' } });
  await expect(openOfd(bytes)).rejects.toMatchObject({ code: 'password_protected' });
});
