import { createPageContent } from './extract-from-page';
import { extractInvoice } from '../extraction';
import { isLegible } from '../ocr/line-recognizer';
import { fitBox, getCorners, measureGaps, type OrientedBox } from '../ocr/oriented-box';

import type { OcrPage } from '../ocr';
import type { FirstPass } from './first-pass';
import type { Rect } from '@shipiao/documents';
import type { InvoiceFields } from '@shipiao/domain';

interface Cluster {
  boxes: Rect[];
  /** In image coordinates, at the mean slope of the lines. */
  bounds: OrientedBox;
  /** What the cluster's lines alone yield. Undefined until it is needed. */
  fields?: InvoiceFields | null;
}

interface Link {
  larger: Cluster;
  smaller: Cluster;
  distance: number;
}

/** The lines of one invoice in a photo. */
export interface SheetPart extends Cluster {
  page: OcrPage;
  fields: InvoiceFields;
}

/** Not the code: a machine number has the same form, and one roll of receipts shares a code. */
const IDENTIFYING_FIELD_NAMES = ['invoiceNumber', 'issueDate', 'totalAmount'] as const;
const MIN_INVOICE_LINE_COUNT = 3;

// Distances are in line heights. Receipts side by side are often closer to each other than a label
// is to its value, so columns are joined first. The wide lines of a header then connect the columns
// of their own receipt.
const HORIZONTAL_GAP_WEIGHT = 2;
const HORIZONTAL_GAP_PENALTY = 2;
const MAX_DISTANCE = 9;
const MAX_STRAY_DISTANCE = 3;

function createCluster(page: OcrPage, boxes: Rect[]): Cluster {
  const lineBoxes = boxes.map((box) => page.getLineBox(box));
  const weightSum = lineBoxes.reduce((sum, { width }) => sum + width ** 2, 0);
  const angle = lineBoxes.reduce((sum, box) => sum + (box.angle * box.width ** 2) / weightSum, 0);
  return { boxes, bounds: fitBox(lineBoxes.flatMap(getCorners), angle) };
}

function createLink(first: Cluster, second: Cluster, lineHeight: number): Link {
  const [larger, smaller] =
    first.boxes.length >= second.boxes.length ? [first, second] : [second, first];
  const gaps = measureGaps(larger.bounds, smaller.bounds);
  const horizontalDistance = (HORIZONTAL_GAP_WEIGHT * gaps.x) / lineHeight + HORIZONTAL_GAP_PENALTY;
  return {
    larger,
    smaller,
    distance: Math.max(horizontalDistance, 0) + Math.max(gaps.y / lineHeight, 0),
  };
}

async function getFields(
  { page, lines }: FirstPass,
  cluster: Cluster,
): Promise<InvoiceFields | null> {
  if (cluster.boxes.length < MIN_INVOICE_LINE_COUNT) return null;
  if (cluster.fields === undefined) {
    const content = createPageContent(
      page,
      lines.filter(({ box }) => cluster.boxes.includes(box)),
    );
    cluster.fields = (await extractInvoice(content))?.fields ?? null;
  }
  return cluster.fields;
}

/** Two pieces of one invoice hold different fields, or repeat the same number as a stub does. */
async function joinsDifferentInvoices(firstPass: FirstPass, link: Link): Promise<boolean> {
  const hasForm = ({ boxes }: Cluster): boolean =>
    firstPass.forms.some(({ totalLabel }) => boxes.includes(totalLabel));
  if (hasForm(link.smaller) && hasForm(link.larger)) return true;

  const first = await getFields(firstPass, link.smaller);
  const second = first && (await getFields(firstPass, link.larger));
  if (!first || !second) return false;
  if (first.invoiceNumber !== null && first.invoiceNumber === second.invoiceNumber) return false;
  return IDENTIFYING_FIELD_NAMES.some(
    (name) => first[name] !== null && second[name] !== null && first[name] !== second[name],
  );
}

/** A stray line would stretch an invoice's bounds over its neighbors. */
async function attachesStrayText(
  firstPass: FirstPass,
  { larger, smaller, distance }: Link,
): Promise<boolean> {
  const isStray = distance > MAX_STRAY_DISTANCE && smaller.boxes.length < MIN_INVOICE_LINE_COUNT;
  const fields = isStray ? await getFields(firstPass, larger) : null;
  return Boolean(fields?.invoiceNumber ?? fields?.invoiceCode);
}

/**
 * Groups the lines of a page into invoices. The nearest clusters of lines are merged unless
 * extraction finds a different invoice in each, so a new layout needs no rule here.
 */
export async function splitSheet(firstPass: FirstPass): Promise<SheetPart[]> {
  const { page, lines, forms } = firstPass;
  const clusters = new Set<Cluster>();
  let links: Link[] = [];
  const addCluster = (boxes: Rect[]): void => {
    const cluster = createCluster(page, boxes);
    const newLinks = [...clusters].map((other) => createLink(cluster, other, page.lineHeight));
    links.push(...newLinks.filter(({ distance }) => distance < MAX_DISTANCE));
    clusters.add(cluster);
  };
  for (const form of forms) addCluster(form.boxes);
  for (const { box } of lines.filter(isLegible)) {
    if (!forms.some((form) => form.boxes.includes(box))) addCluster([box]);
  }

  while (links.length > 0) {
    const nearest = links.reduce((best, link) => (link.distance < best.distance ? link : best));
    const isRejected =
      (await attachesStrayText(firstPass, nearest)) ||
      (await joinsDifferentInvoices(firstPass, nearest));
    if (!isRejected) {
      clusters.delete(nearest.larger);
      clusters.delete(nearest.smaller);
      addCluster([...nearest.larger.boxes, ...nearest.smaller.boxes]);
    }
    links = links.filter(
      (link) => link !== nearest && clusters.has(link.larger) && clusters.has(link.smaller),
    );
  }

  const parts: SheetPart[] = [];
  for (const cluster of clusters) {
    const fields = await getFields(firstPass, cluster);
    if (fields) parts.push({ ...cluster, page, fields });
  }
  return parts;
}
