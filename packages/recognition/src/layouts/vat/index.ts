import type { Layout } from '../../extraction/toolkit';

export const VAT_LAYOUTS: Layout[] = [];
