import { withPage, type DocumentHandle } from './handles';

const FLAT_NORMALDISPLAY = 0;

/**
 * Moves annotations into the content of the in-memory page. Seals are often stamp annotations or
 * signature widgets, which rendering skips and page embedding drops.
 */
export function flattenAnnotations(handle: DocumentHandle, pageIndex: number): void {
  withPage(handle, pageIndex, ({ api, page }) => api.FPDFPage_Flatten(page, FLAT_NORMALDISPLAY));
}
