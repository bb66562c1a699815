/** Removes the airport code and terminal from a stop such as "上海 虹桥 SHA T2". */
export function parseAirportName(text: string): string | null {
  // Unused legs of an itinerary are printed as VOID.
  const name = text.replace(/\bVOID\b/, '').trim();
  const chineseName = name.match(/\p{Script=Han}/gu)?.join('');
  return chineseName ?? (name || null);
}
