import { FONT_PATH } from '@shipiao/documents';
import pdfMake from 'pdfmake';

import type { CustomTableLayout, TDocumentDefinitions } from 'pdfmake/interfaces';

const FONT_FAMILY = 'NotoSerifSC';
const DEFAULT_FONT_SIZE = 10;
const GRID_LINE_WIDTH = 0.5;

// One weight is bundled. Mapping every style to it keeps pdfmake from throwing on bold text.
pdfMake.setFonts({
  [FONT_FAMILY]: { normal: FONT_PATH, bold: FONT_PATH, italics: FONT_PATH, bolditalics: FONT_PATH },
});
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setLocalAccessPolicy((path) => path === FONT_PATH);

/** Creates a table layout with thin lines around every cell. `cellPadding` is in points. */
export function createGridLayout(cellPadding: number): CustomTableLayout {
  return {
    hLineWidth: () => GRID_LINE_WIDTH,
    vLineWidth: () => GRID_LINE_WIDTH,
    paddingLeft: () => cellPadding,
    paddingRight: () => cellPadding,
    paddingTop: () => cellPadding,
    paddingBottom: () => cellPadding,
  };
}

/** Renders an A4 document in the bundled Chinese font. CPU-bound: call it in a worker thread. */
export function renderPdf(definition: TDocumentDefinitions): Promise<Uint8Array> {
  return pdfMake
    .createPdf({
      pageSize: 'A4',
      language: 'zh-CN',
      ...definition,
      info: { creator: 'Shipiao', ...definition.info },
      defaultStyle: { font: FONT_FAMILY, fontSize: DEFAULT_FONT_SIZE, ...definition.defaultStyle },
    })
    .getBuffer();
}
