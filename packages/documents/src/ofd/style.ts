import { parseNumber, parseNumbers } from './attributes';
import { findResource, type Resources } from './resources';
import { findChild, findDescendants, type XmlElement } from '../xml';

import type { Paint } from './model';

const MAX_COMPONENT = 255;
/** Also ends a cycle of Relative references. */
const MAX_INHERITANCE_DEPTH = 8;

export const BLACK: Paint = { rgb: [0, 0, 0], opacity: 1 };

export interface Style {
  lineWidth: number;
  dashPattern: number[];
  stroke: Paint;
  /** If null, text is black and a path is not filled. */
  fill: Paint | null;
}

export const DEFAULT_STYLE: Style = {
  lineWidth: 0.353,
  dashPattern: [],
  stroke: BLACK,
  fill: null,
};

export function readOpacity(element: XmlElement): number {
  return (parseNumber(element.getAttribute('Alpha')) ?? MAX_COMPONENT) / MAX_COMPONENT;
}

export function applyOpacity(paint: Paint, element: XmlElement): Paint {
  return { rgb: paint.rgb, opacity: paint.opacity * readOpacity(element) };
}

/** The component count identifies the color space: gray, RGB or CMYK. */
function convertToRgb([first = 0, second = first, third = first, black]: number[]): Paint['rgb'] {
  if (black === undefined) return [first, second, third];
  const invert = (ink: number): number => (MAX_COMPONENT - ink) * (1 - black / MAX_COMPONENT);
  return [invert(first), invert(second), invert(third)];
}

function readPaint(color: XmlElement | undefined): Paint | undefined {
  if (!color) return undefined;
  // A gradient has no value of its own and is approximated by its first stop.
  const value =
    color.getAttribute('Value') ?? findDescendants(color, 'Color')[0]?.getAttribute('Value');
  if (!value) return undefined;
  return { rgb: convertToRgb(parseNumbers(value)), opacity: readOpacity(color) };
}

function overrideStyle(style: Style, element: XmlElement): Style {
  const dashPattern = element.getAttribute('DashPattern');
  return {
    lineWidth: parseNumber(element.getAttribute('LineWidth')) ?? style.lineWidth,
    dashPattern: dashPattern ? parseNumbers(dashPattern) : style.dashPattern,
    stroke: readPaint(findChild(element, 'StrokeColor')) ?? style.stroke,
    fill: readPaint(findChild(element, 'FillColor')) ?? style.fill,
  };
}

/** The element's own values win over its DrawParam chain, which wins over `inheritedStyle`. */
export function readStyle(element: XmlElement, inheritedStyle: Style, resources: Resources): Style {
  const sources = [element];
  let drawParam = findResource(resources, 'DrawParam', element.getAttribute('DrawParam'));
  while (drawParam && sources.length <= MAX_INHERITANCE_DEPTH) {
    sources.push(drawParam.element);
    drawParam = findResource(resources, 'DrawParam', drawParam.element.getAttribute('Relative'));
  }
  return sources.reduceRight(overrideStyle, inheritedStyle);
}
