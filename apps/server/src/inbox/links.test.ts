import { describe, expect, it } from 'vitest';

import { selectLinks } from './links';

const FILE_LINK = 'https://files.example:8443/export?format=OFD&id=1';
const PAGE_LINK = 'https://shop.example/s/abc';

describe('selectLinks', () => {
  it('puts file links first, so that other links cannot use up the limit', () => {
    const pageLinks = Array.from({ length: 50 }, (_, index) => `${PAGE_LINK}${index}`);
    expect(selectLinks([...pageLinks, FILE_LINK], false).selectedLinks[0]).toBe(FILE_LINK);
  });

  it('selects only file links when an attachment held an invoice', () => {
    expect(selectLinks([PAGE_LINK, FILE_LINK], true).selectedLinks).toEqual([FILE_LINK]);
  });

  it('never selects an unsubscribe link', () => {
    expect(selectLinks(['https://shop.example/unsubscribe?u=1'], false).selectedLinks).toEqual([]);
  });

  it('returns the file links beyond the limit of 12', () => {
    const links = Array.from({ length: 15 }, (_, index) => `${FILE_LINK}${index}`);
    expect(selectLinks(links, false).excessLinks).toEqual(links.slice(12));
  });
});
