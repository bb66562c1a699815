import type { InvoiceFieldName, InvoiceType, RiskFlag, VerifyStatus } from '@shipiao/domain';

// Generated documents go to Chinese finance offices, so they do not follow the app's language.

export const INVOICE_TYPE_LABELS: Record<InvoiceType, string> = {
  vat_special: '增值税专用发票',
  vat_ordinary: '增值税普通发票',
  digital_special: '数电专用发票',
  digital_ordinary: '数电普通发票',
  taxi: '出租车发票',
  train: '火车票',
  air_itinerary: '航空行程单',
  other: '其他票据',
};

export const INVOICE_FIELD_LABELS = {
  type: '发票类型',
  invoiceCode: '发票代码',
  invoiceNumber: '发票号码',
  issueDate: '开票日期',
  checkCodeLast6: '校验码后六位',
  amountExclTax: '不含税金额',
  taxAmount: '税额',
  totalAmount: '价税合计',
  taxRate: '税率',
  sellerName: '销售方名称',
  sellerTaxId: '销售方纳税人识别号',
  buyerName: '购买方名称',
  buyerTaxId: '购买方纳税人识别号',
  passengerName: '旅客姓名',
  travelDate: '出行日期',
  origin: '出发地',
  destination: '目的地',
  fareAmount: '票价',
  fuelSurcharge: '燃油附加费',
} satisfies Partial<Record<InvoiceFieldName, string>>;

export const VERIFY_STATUS_LABELS: Record<VerifyStatus, string> = {
  unchecked: '未查验',
  checking: '查验中',
  genuine: '已验真',
  mismatch: '信息不符',
  not_found: '查无此票',
  voided: '已作废',
  red_reversed: '已红冲',
  failed: '查验失败',
  not_verifiable: '不支持查验',
};

export const RISK_FLAG_LABELS: Record<RiskFlag, string> = {
  seller_dishonest: '销售方失信',
  buyer_title_mismatch: '抬头不符',
  buyer_taxid_mismatch: '税号不符',
};
