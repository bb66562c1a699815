import type { Point } from '@shipiao/documents';

export interface PointPair {
  source: Point;
  target: Point;
}

export type PointTransform = (point: Point) => Point;

/** Above this squared correlation of x and y, points are too close to one line to span a plane. */
const MAX_SQUARED_CORRELATION = 0.95;

/** Returns the least-squares affine map from sources to targets, or null if it is undetermined. */
export function fitAffineTransform(pairs: readonly PointPair[]): PointTransform | null {
  type GetValue = (pair: PointPair) => number;
  const getMean = (getValue: GetValue): number =>
    pairs.reduce((sum, pair) => sum + getValue(pair), 0) / pairs.length;
  const getCovariance = (getFirst: GetValue, getSecond: GetValue): number =>
    getMean((pair) => getFirst(pair) * getSecond(pair)) - getMean(getFirst) * getMean(getSecond);
  const getX: GetValue = ({ source }) => source.x;
  const getY: GetValue = ({ source }) => source.y;

  const varianceX = getCovariance(getX, getX);
  const varianceY = getCovariance(getY, getY);
  const covariance = getCovariance(getX, getY);
  const spansPlane = covariance ** 2 < MAX_SQUARED_CORRELATION * varianceX * varianceY;
  if (!spansPlane) return null;

  const determinant = varianceX * varianceY - covariance ** 2;
  const fitAxis = (getTarget: GetValue): ((point: Point) => number) => {
    const [alongX, alongY] = [getCovariance(getX, getTarget), getCovariance(getY, getTarget)];
    const slopeX = (alongX * varianceY - alongY * covariance) / determinant;
    const slopeY = (alongY * varianceX - alongX * covariance) / determinant;
    const intercept = getMean(getTarget) - slopeX * getMean(getX) - slopeY * getMean(getY);
    return ({ x, y }) => slopeX * x + slopeY * y + intercept;
  };
  const transformX = fitAxis(({ target }) => target.x);
  const transformY = fitAxis(({ target }) => target.y);
  return (point) => ({ x: transformX(point), y: transformY(point) });
}
