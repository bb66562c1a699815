import { getBeijingDate } from '@shipiao/domain';
import {
  createSampleInvoice,
  renderPdf,
  renderPhoto,
  type SampleInvoice,
} from '@shipiao/test/fixtures';
import { renderOfd, renderXml } from '@shipiao/test/fixtures/files';

const DAY_MS = 24 * 60 * 60 * 1000;

export const DEMO_FOLDER_NAMES = {
  trip: '上海出差',
  office: '办公采购',
  meals: '业务招待',
} as const;

interface DemoInvoice {
  template: Parameters<typeof createSampleInvoice>[0];
  format: 'jpg' | 'pdf' | 'ofd' | 'xml';
  ageInDays: number;
  folderName?: string;
  /** The last four digits select the fake verification source's response. */
  invoiceNumber?: string;
  isDraft?: boolean;
}

const { trip, office, meals } = DEMO_FOLDER_NAMES;

export const DEMO_INVOICES: DemoInvoice[] = [
  { template: 'digital_special', format: 'pdf', ageInDays: 2, folderName: office },
  { template: 'train_electronic', format: 'pdf', ageInDays: 3, folderName: trip },
  { template: 'digital_ordinary', format: 'ofd', ageInDays: 4, folderName: meals },
  { template: 'air_electronic', format: 'pdf', ageInDays: 6, folderName: trip },
  { template: 'digital_special', format: 'xml', ageInDays: 24, folderName: office },
  { template: 'vat_electronic', format: 'pdf', ageInDays: 27, invoiceNumber: '52739001' },
  { template: 'digital_ordinary', format: 'pdf', ageInDays: 33 },
  {
    template: 'vat_electronic',
    format: 'pdf',
    ageInDays: 45,
    folderName: meals,
    invoiceNumber: '61849003',
  },
  { template: 'taxi', format: 'jpg', ageInDays: 3, folderName: trip },
  { template: 'taxi', format: 'jpg', ageInDays: 5, folderName: trip },
  { template: 'vat_special', format: 'jpg', ageInDays: 30, folderName: office },
  { template: 'vat_ordinary', format: 'jpg', ageInDays: 1, isDraft: true },
];

/** Files that are in no account, for trying Capture, Import and the mailbox. */
export const SAMPLE_FILES: DemoInvoice[] = [
  { template: 'vat_ordinary', format: 'jpg', ageInDays: 1 },
  { template: 'taxi', format: 'jpg', ageInDays: 2 },
  { template: 'digital_ordinary', format: 'pdf', ageInDays: 3 },
  { template: 'train_electronic', format: 'pdf', ageInDays: 4 },
  { template: 'digital_special', format: 'ofd', ageInDays: 5 },
  { template: 'digital_special', format: 'xml', ageInDays: 6 },
];

const RENDERERS = {
  jpg: (sample: SampleInvoice): Promise<Buffer> =>
    renderPhoto(sample, { hasDesk: true, rotationDegrees: 2, shadowOpacity: 0.15 }),
  pdf: renderPdf,
  ofd: renderOfd,
  xml: renderXml,
};

export async function renderDemoInvoice(invoice: DemoInvoice, seed: number): Promise<Uint8Array> {
  const { template, format, ageInDays, invoiceNumber } = invoice;
  const issueDate = getBeijingDate(new Date(Date.now() - ageInDays * DAY_MS));
  const overrides = invoiceNumber === undefined ? { issueDate } : { issueDate, invoiceNumber };
  return RENDERERS[format](createSampleInvoice(template, { seed, ...overrides }));
}
