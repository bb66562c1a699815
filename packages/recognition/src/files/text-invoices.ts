import { convertToFractions } from '@shipiao/documents';
import { getLowConfidenceFields, type FieldBoxes } from '@shipiao/domain';

import { extractInvoice, type ExtractedInvoice } from '../extraction';
import { hasLabel } from '../extraction/toolkit';

import type { DocumentInvoice } from './document-result';
import type { PageSection } from './page-sections';

const TOTAL_LABEL = /价税合计/;

interface SectionGroup {
  /** The result for the first section alone. */
  firstResult: ExtractedInvoice;
  sections: PageSection[];
  /** Sales lists, which are previewed and printed with the invoice but not extracted from. */
  annexes: PageSection[];
}

function containsNumber({ textPage }: PageSection, { fields }: ExtractedInvoice): boolean {
  const { invoiceNumber } = fields;
  return (
    invoiceNumber !== null && textPage.compactRows.some(({ text }) => text.includes(invoiceNumber))
  );
}

/** A page that does not call itself an invoice must match a layout completely. */
async function extractSection({
  category,
  content,
}: PageSection): Promise<ExtractedInvoice | null> {
  if (category === 'other_document' || category === 'unreadable') return null;
  const result = await extractInvoice(content);
  const isComplete = result !== null && getLowConfidenceFields(result.confidence).length === 0;
  return category === 'invoice' || isComplete ? result : null;
}

function findGroup(
  groups: SectionGroup[],
  section: PageSection,
  result: ExtractedInvoice | null,
): SectionGroup | undefined {
  if (!result?.fields.invoiceNumber)
    return groups.findLast((group) => containsNumber(section, group.firstResult));
  const { invoiceCode, invoiceNumber } = result.fields;
  return groups.findLast(
    ({ firstResult: { fields } }) =>
      fields.invoiceNumber === invoiceNumber && fields.invoiceCode === invoiceCode,
  );
}

/** Some issuers let the item table overflow onto a page that does not repeat the header. */
function isOverflowPage(section: PageSection, { sections }: SectionGroup): boolean {
  const hasTotal = ({ textPage }: PageSection): boolean => hasLabel(textPage, TOTAL_LABEL);
  return section.category === 'unknown' && hasTotal(section) && !sections.some(hasTotal);
}

async function groupSections(sections: PageSection[]): Promise<SectionGroup[]> {
  const groups: SectionGroup[] = [];
  const skippedSections: PageSection[] = [];
  for (const section of sections) {
    const result = await extractSection(section);
    const group = findGroup(groups, section, result);
    const previousGroup = groups.at(-1);
    if (group) {
      (section.category === 'invoice' ? group.sections : group.annexes).push(section);
    } else if (result) {
      const annexes = skippedSections.filter((skipped) => containsNumber(skipped, result));
      groups.push({ firstResult: result, sections: [section], annexes });
    } else if (previousGroup && isOverflowPage(section, previousGroup)) {
      previousGroup.sections.push(section);
    } else {
      skippedSections.push(section);
    }
  }
  return groups;
}

function convertBoxes(boxes: FieldBoxes, sections: PageSection[]): FieldBoxes {
  return Object.fromEntries(
    Object.entries(boxes).flatMap(([name, box]) => {
      const page = sections[box.pageIndex]?.content;
      if (!page) return [];
      return [[name, { ...box, ...convertToFractions(box, { ...page, x: 0, y: 0 }) }]];
    }),
  );
}

async function extractGroup(group: SectionGroup): Promise<DocumentInvoice> {
  const { firstResult, sections, annexes } = group;
  const pages = sections.map((section) => section.content);
  const combinedResult = pages.length > 1 ? await extractInvoice({ pages }) : null;
  const { fields, confidence, boxes, reversedInvoice } = combinedResult ?? firstResult;
  return {
    fields,
    confidence,
    reversedInvoice,
    boxes: convertBoxes(boxes, sections),
    pages: [...sections, ...annexes].map((section) => section.region),
  };
}

interface TextResult {
  invoices: DocumentInvoice[];
  /** Sections whose text shows neither an invoice nor another type of document. */
  unresolvedSections: PageSection[];
}

/** Extracts invoices from the text layer. Sections with the same invoice number are one invoice. */
export async function extractTextInvoices(sections: PageSection[]): Promise<TextResult> {
  const groups = await groupSections(sections);
  const groupedSections = new Set(groups.flatMap((group) => [...group.sections, ...group.annexes]));
  return {
    invoices: await Promise.all(groups.map(extractGroup)),
    unresolvedSections: sections.filter(
      (section) => !groupedSections.has(section) && section.category !== 'other_document',
    ),
  };
}
