import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Noto Serif SC, the only Chinese font that documents are drawn with. No system font is used. */
export const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf',
);

let fontBytes: Buffer | undefined;

export function loadFontBytes(): Buffer {
  fontBytes ??= readFileSync(FONT_PATH);
  return fontBytes;
}
