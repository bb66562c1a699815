import { VEHICLE_SALE_LAYOUT } from '../tickets/other/vehicle-sale';
import { locateDigitalNumber, locateIssueDate } from '../vat/header-locators';
import { createTitleTest, hasDigitalNumber } from '../vat/markers';

import type { Layout } from '../../extraction/toolkit';

/** 电子发票（机动车/二手车销售统一发票）: the table of the paper form under a digital header. */
export const VEHICLE_INVOICE_LAYOUT: Layout = {
  ...VEHICLE_SALE_LAYOUT,
  name: 'electronic-vehicle',
  markers: [
    { test: createTitleTest(/车销售|销售统一/), weight: 12 },
    { test: /限乘人数|车价合计/, weight: 12 },
    { test: (page) => !hasDigitalNumber(page), weight: -24 },
  ],
  fields: {
    ...VEHICLE_SALE_LAYOUT.fields,
    invoiceCode: [],
    invoiceNumber: [locateDigitalNumber],
    issueDate: [locateIssueDate],
  },
  requiredFields: ['invoiceNumber', 'issueDate', 'totalAmount'],
};
