// All paper itineraries use one national form. Any few legible labels locate the whole form in a
// photo, so a value is found even if its own tiny label is not recognized.
import { fitAffineTransform, type PointPair, type PointTransform } from './affine-fit';
import {
  createRect,
  createSearchRegion,
  findCandidates,
  findLabels,
  getCenterX,
  getCenterY,
  memoizeByPage,
  requireConfirmation,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { createFuzzyPattern } from '../fuzzy-pattern';

import type { Rect } from '@shipiao/documents';

/** The center of each label, in millimeters from the top left of the form. */
const LANDMARKS: [label: RegExp, x: number, y: number][] = [
  [/航空运/, 100, 7.4],
  [/行程单/, 138, 7.4],
  [/印刷序/, 158, 10.6],
  [createFuzzyPattern('SERIAL'), 152, 14.7],
  [/(?<!\d)\d{11}(?!\d)/, 199, 14.7],
  [/旅客姓/, 22, 18],
  [/有效身份/, 72, 18.2],
  [createFuzzyPattern('CARRIER'), 66.5, 32],
  [/免费行李/, 214, 30.4],
  [/油附加/, 123, 71.5],
  [/合计/, 176, 72],
  [createFuzzyPattern('客票号码'), 28.5, 79.5],
  [/验证码/, 79, 80],
  [/提示信息/, 114, 80],
  [/保险费/, 196, 81],
  [createFuzzyPattern('INSURANCE'), 198, 85],
  [createFuzzyPattern('销售单位'), 23, 88.3],
  [createFuzzyPattern('AGENTCODE'), 23.4, 92],
  [/填开单/, 79, 89],
  [createFuzzyPattern('ISSUEDBY'), 80, 92.6],
  [/开日期/, 180, 89.6],
  [createFuzzyPattern('DATEOF'), 178, 93.4],
  [createFuzzyPattern('RAVELSKY'), 52, 97.5],
  [createFuzzyPattern('短信验真'), 118, 98],
];

/** In millimeters. Wider than the printed cells, since values are up to 5 mm off. */
const REGIONS = {
  passenger: { left: 14, top: 19, right: 66, bottom: 30 },
  airports: { left: 22, top: 35, right: 58, bottom: 77 },
  flightDate: { left: 70, top: 33, right: 135, bottom: 49 },
  charges: { left: 50, top: 68, right: 228, bottom: 82 },
  fare: { left: 50, top: 68, right: 93, bottom: 82 },
  taxes: { left: 93, top: 68, right: 178, bottom: 82 },
  fuel: { left: 118, top: 68, right: 150, bottom: 82 },
  total: { left: 178, top: 68, right: 228, bottom: 81 },
  ticketNumber: { left: 26, top: 76, right: 76, bottom: 89 },
  seller: { left: 82, top: 85, right: 175, bottom: 98 },
  issueDate: { left: 172, top: 85, right: 228, bottom: 100 },
};

type FormRegionName = keyof typeof REGIONS;

/** A label farther than this from its position on the form is on other paper. In millimeters. */
const MAX_LANDMARK_ERROR = 8;
const MIN_LANDMARK_SPREAD = 30;

interface FormTransforms {
  toForm: PointTransform;
  toPage: PointTransform;
}

/** Fits the landmarks (page to form), dropping the worst until the rest agree. */
function fitForm(pairs: PointPair[]): FormTransforms | null {
  const heights = pairs.map(({ target }) => target.y);
  if (Math.max(...heights) - Math.min(...heights) < MIN_LANDMARK_SPREAD) return null;
  const toForm = fitAffineTransform(pairs);
  const toPage = fitAffineTransform(
    pairs.map(({ source, target }) => ({ source: target, target: source })),
  );
  if (!toForm || !toPage) return null;

  const errors = pairs.map(({ source, target }) =>
    Math.hypot(toForm(source).x - target.x, toForm(source).y - target.y),
  );
  const maxError = Math.max(...errors);
  if (maxError <= MAX_LANDMARK_ERROR) return { toForm, toPage };
  return fitForm(pairs.toSpliced(errors.indexOf(maxError), 1));
}

const findFormTransforms = memoizeByPage((page) =>
  fitForm(
    LANDMARKS.flatMap(([label, x, y]) =>
      findLabels(page, label).map(({ box }) => ({
        source: { x: getCenterX(box), y: getCenterY(box) },
        target: { x, y },
      })),
    ),
  ),
);

export function isInFormRegion(page: TextPage, name: FormRegionName, box: Rect): boolean {
  const transforms = findFormTransforms(page);
  if (!transforms) return false;
  const { x, y } = transforms.toForm({ x: getCenterX(box), y: getCenterY(box) });
  const { left, top, right, bottom } = REGIONS[name];
  return x >= left && x < right && y >= top && y < bottom;
}

function getPageRect({ toPage }: FormTransforms, name: FormRegionName): Rect {
  const { left, top, right, bottom } = REGIONS[name];
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => toPage({ x, y })));
  return createRect({
    left: Math.min(...corners.map(({ x }) => x)),
    top: Math.min(...corners.map(({ y }) => y)),
    right: Math.max(...corners.map(({ x }) => x)),
    bottom: Math.max(...corners.map(({ y }) => y)),
  });
}

/** Locates every value in a region, from top to bottom. Uses `fallback` if there is none. */
export function locateInForm<Value>(
  name: FormRegionName,
  format: ValueFormat<Value>,
  fallback?: Locator<Value>,
): Locator<Value> {
  return (page) => {
    const transforms = findFormTransforms(page);
    if (!transforms) return fallback?.(page) ?? [];
    const candidates = findCandidates(page, format)
      .filter(({ box }) => isInFormRegion(page, name, box))
      .sort((first, second) => first.box.y - second.box.y);
    if (candidates.some(({ value }) => value !== null)) return candidates;

    // A value that the first pass missed is faded, struck through by a rule, or off its cell.
    const search = createSearchRegion(page, getPageRect(transforms, name), format);
    const strays = fallback?.(page).filter(({ value }) => value !== null) ?? [];
    return [...candidates, ...requireConfirmation(() => [...strays, search])(page)];
  };
}
