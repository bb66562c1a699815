import { hasLocalCode, hasLocalCodeAndNumber } from './local-identifiers';
import { hasLabel, type Marker } from '../../extraction/toolkit';

const INVOICE_WORDING = /发票[代号]码|发票[联专]|[用打车额]发票|手[写开]无效|税务局/;

/** Text that electronic invoices print and paper tickets do not. */
export const NOT_ELECTRONIC_MARKER: Marker = {
  test: /电子发票|\(电子\)|号码:?\d{19,20}/,
  weight: -8,
};

/** Shared by all locally printed invoices, so that only their own markers tell them apart. */
export const LOCAL_INVOICE_MARKERS: Marker[] = [
  { test: hasLocalCode, weight: 2.5 },
  { test: hasLocalCodeAndNumber, weight: 2.5 },
  { test: /发票/, weight: 1 },
  { test: /发票[代号]码/, weight: 1 },
  { test: /机打发票|手[写开]无效|发票联|发票专用章/, weight: 1 },
  { test: /用机打|通用.{0,2}发票|统一发票|手工发票/, weight: 1 },
  { test: /通用机打|行业分类/, weight: 7 },
  { test: /增值税.{0,4}(?:专用|普通)|规格型号|货物或应税|销售方|合计金额\(?[大小]写/, weight: -7 },
  // Till slips and parking stubs use the same words, but have no code or number.
  { test: (page) => !hasLocalCode(page) && !hasLabel(page, INVOICE_WORDING), weight: -3 },
  // These quote the code and number of the invoice that they accompany.
  { test: /行程(?:单|信息)|汇总单|结账单|(?:通行|乘车)记录/, weight: -8 },
  NOT_ELECTRONIC_MARKER,
];
