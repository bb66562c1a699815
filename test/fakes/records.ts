import { randomUUID } from 'node:crypto';

import {
  EMPTY_INVOICE_FIELDS,
  type Folder,
  type Invoice,
  type Reimbursement,
  type User,
} from '@shipiao/domain';

const CREATED_AT = '2026-03-12T02:00:00.000Z';
const USER_ID = '00000000-0000-4000-8000-000000000001';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    appleSub: 'apple-subject',
    createdAt: CREATED_AT,
    inboxAddress: 'k7m2x9q4@inbox.example.com',
    inboxEnabled: true,
    ...overrides,
  };
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    id: randomUUID(),
    userId: USER_ID,
    name: 'Travel',
    isPinned: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Creates a valid, saved VAT ordinary invoice. */
export function createInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    ...EMPTY_INVOICE_FIELDS,
    id: randomUUID(),
    userId: USER_ID,
    folderId: null,
    reimbursementId: null,
    source: 'camera',
    status: 'saved',
    isNew: false,
    type: 'vat_ordinary',
    invoiceCode: '011002500104',
    invoiceNumber: '20481357',
    issueDate: '2026-03-12',
    checkCodeLast6: '731905',
    totalAmount: 11_300,
    sellerName: '北京青禾文具有限公司',
    imageFileKey: 'photo-key',
    originalFileKey: null,
    originalFormat: 'none',
    pageCount: 1,
    ocrConfidence: {},
    fieldBoxes: {},
    verifyStatus: 'unchecked',
    riskFlags: [],
    verifiedAt: null,
    duplicateOfId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createReimbursement(overrides: Partial<Reimbursement> = {}): Reimbursement {
  return {
    id: randomUUID(),
    userId: USER_ID,
    title: 'Shanghai trip',
    purpose: 'Client visit',
    department: null,
    state: 'draft',
    invoiceCount: 1,
    totalAmount: 11_300,
    pdfFileKey: null,
    releasedInvoiceCount: 0,
    createdAt: '2026-03-12T02:00:00.000Z',
    ...overrides,
  };
}
