/** An axis-aligned rectangle. The origin is at the top left and y increases downwards. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}
