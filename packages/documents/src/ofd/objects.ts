import { isUsableNumber, parseBox, parseNumber, readObjectMatrix } from './attributes';
import { convertToSvgPath } from './path-data';
import { findImageFile, findResource, type Resources } from './resources';
import { applyOpacity, BLACK, DEFAULT_STYLE, readOpacity, readStyle, type Style } from './style';
import { layoutCharacters } from './text-code';
import { DocumentError } from '../errors';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../geometry';
import { findChild, getChildren, getText, type XmlElement } from '../xml';

import type { OfdImage, OfdObject, OfdPath, OfdText } from './model';

// Composite objects can reference each other, cyclically or with exponential growth.
const MAX_NESTING_DEPTH = 16;
/** Each character counts as an element. */
const MAX_ELEMENT_COUNT = 50_000;

interface ObjectContext {
  resources: Resources;
  matrix: Matrix;
  style: Style;
}

function readText(
  element: XmlElement,
  { resources, matrix, style }: ObjectContext,
): OfdText | null {
  const fontSize = parseNumber(element.getAttribute('Size')) ?? 0;
  if (fontSize <= 0) return null;
  const font = findResource(resources, 'Font', element.getAttribute('Font'));
  const isMonospaced = /courier/i.test(font?.element.getAttribute('FontName') ?? '');
  const emWidth = fontSize * (parseNumber(element.getAttribute('HScale')) ?? 1);
  return {
    type: 'text',
    matrix,
    id: element.getAttribute('ID'),
    fontSize,
    isMonospaced,
    fill: applyOpacity(style.fill ?? BLACK, element),
    characters: layoutCharacters(getChildren(element, 'TextCode'), { emWidth, isMonospaced }),
  };
}

function readPath(element: XmlElement, { matrix, style }: ObjectContext): OfdPath {
  const isStroked = element.getAttribute('Stroke') !== 'false';
  const isFilled = element.getAttribute('Fill') === 'true';
  return {
    type: 'path',
    matrix,
    svgPath: convertToSvgPath(getText(findChild(element, 'AbbreviatedData'))),
    lineWidth: style.lineWidth,
    dashPattern: style.dashPattern.filter((length) => length > 0),
    fillRule: element.getAttribute('Rule') === 'Even-Odd' ? 'evenodd' : 'nonzero',
    stroke: isStroked ? applyOpacity(style.stroke, element) : null,
    fill: isFilled && style.fill ? applyOpacity(style.fill, element) : null,
  };
}

function readImage(element: XmlElement, { resources, matrix }: ObjectContext): OfdImage | null {
  const bytes = findImageFile(resources, element.getAttribute('ResourceID'));
  if (!bytes) return null;
  const isOverprinted = /Darken|Multiply/.test(element.getAttribute('BlendMode') ?? '');
  return { type: 'image', matrix, bytes, opacity: readOpacity(element), isOverprinted };
}

function readObject(element: XmlElement, context: ObjectContext): OfdObject | null {
  switch (element.localName) {
    case 'TextObject':
      return readText(element, context);
    case 'PathObject':
      return readPath(element, context);
    case 'ImageObject':
      return readImage(element, context);
    default:
      return null;
  }
}

function getNestedElements(element: XmlElement, resources: Resources): XmlElement[] {
  if (element.localName !== 'CompositeObject') return getChildren(element);
  const unit = findResource(resources, 'CompositeGraphicUnit', element.getAttribute('ResourceID'));
  return getChildren(unit?.element, 'Content');
}

/** An image without a CTM fills its Boundary. */
function getDefaultCtm(element: XmlElement): Matrix {
  if (element.localName !== 'ImageObject') return IDENTITY_MATRIX;
  const { width, height } = parseBox(element.getAttribute('Boundary'));
  return [width, 0, 0, height, 0, 0];
}

/** Flattens layers or annotation appearances into drawable objects, in drawing order. */
export function readObjects(containers: XmlElement[], resources: Resources): OfdObject[] {
  const objects: OfdObject[] = [];
  let elementCount = 0;

  function countElements(count: number): void {
    elementCount += count;
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new DocumentError(
        'file_too_large',
        `An OFD page has more than ${MAX_ELEMENT_COUNT} objects and characters.`,
      );
    }
  }

  function visitElement(element: XmlElement, parent: ObjectContext, depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
      throw new DocumentError(
        'corrupt_file',
        `An OFD page has more than ${MAX_NESTING_DEPTH} nesting levels.`,
      );
    }
    countElements(1);
    const ownMatrix = readObjectMatrix(element, getDefaultCtm(element));
    const matrix = multiplyMatrices(ownMatrix, parent.matrix);
    if (element.getAttribute('Visible') === 'false' || !matrix.every(isUsableNumber)) return;

    const context = { resources, matrix, style: readStyle(element, parent.style, resources) };
    const object = readObject(element, context);
    if (object) {
      objects.push(object);
      if (object.type === 'text') countElements(object.characters.length);
      return;
    }
    for (const child of getNestedElements(element, resources)) {
      visitElement(child, context, depth + 1);
    }
  }

  for (const container of containers) {
    visitElement(container, { resources, matrix: IDENTITY_MATRIX, style: DEFAULT_STYLE }, 0);
  }
  return objects;
}
