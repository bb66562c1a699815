import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBuyerRiskFlags } from './buyer-check';

const headOffice = { title: '示例科技（北京）有限公司', taxId: '110000000000001' };
const branchOffice = { title: '示例科技（上海）有限公司', taxId: '310000000000002' };
const profiles = [headOffice, branchOffice];

describe('getBuyerRiskFlags', () => {
  it('ignores spaces and bracket width', () => {
    const buyer = { buyerName: '示例科技 (北京) 有限公司', buyerTaxId: headOffice.taxId };
    expect(getBuyerRiskFlags(buyer, profiles)).toEqual([]);
  });

  it('flags a tax ID that belongs to a different profile than the title', () => {
    const buyer = { buyerName: headOffice.title, buyerTaxId: branchOffice.taxId };
    expect(getBuyerRiskFlags(buyer, profiles)).toEqual(['buyer_taxid_mismatch']);
  });

  it('flags only the title when the tax ID matches', () => {
    const buyer = { buyerName: '示例科技', buyerTaxId: headOffice.taxId };
    expect(getBuyerRiskFlags(buyer, profiles)).toEqual(['buyer_title_mismatch']);
  });

  it('flags both for an invoice issued to an individual', () => {
    expect(getBuyerRiskFlags({ buyerName: '个人', buyerTaxId: null }, profiles)).toEqual([
      'buyer_title_mismatch',
      'buyer_taxid_mismatch',
    ]);
  });

  it('skips the check when there is no profile', () => {
    expect(getBuyerRiskFlags({ buyerName: '个人', buyerTaxId: null }, [])).toEqual([]);
  });

  it('raises no flag when one profile matches, whatever the other profiles are', () => {
    const buyer = { buyerName: headOffice.title, buyerTaxId: headOffice.taxId };
    const anyProfiles = fc.array(fc.record({ title: fc.string(), taxId: fc.string() }));
    fc.assert(
      fc.property(anyProfiles, (otherProfiles) => {
        expect(getBuyerRiskFlags(buyer, [...otherProfiles, headOffice])).toEqual([]);
      }),
    );
  });
});
