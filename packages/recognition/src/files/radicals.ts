// NFKC maps the Kangxi radicals to ideographs, but not these of the CJK Radicals Supplement.
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰';
const IDEOGRAPHS = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙';

/** PDF writers map a glyph that a radical and an ideograph share to the radical's code point. */
export function convertRadicalToIdeograph(character: string): string {
  return character.replace(
    /[\u2e80-\u2eff]/,
    (radical) => IDEOGRAPHS[RADICALS.indexOf(radical)] ?? radical,
  );
}
