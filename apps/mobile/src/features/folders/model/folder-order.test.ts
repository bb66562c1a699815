import { createFolder, createInvoice } from '@shipiao/test/fakes/records';
import { describe, expect, it } from 'vitest';

import { FOLDER_ORDERS, searchSummaries, sortSummaries } from './folder-order';
import { summarizeFolders } from './folder-summary';

const getNames = (summaries) => summaries.map(({ folder }) => folder.name);
const createFolders = (names) => names.map((name) => createFolder({ id: name, name }));

function sortNames(order, folders, invoices = []) {
  return getNames(sortSummaries(summarizeFolders(folders, invoices).summaries, order));
}

describe('sortSummaries', () => {
  it('orders Chinese names by pinyin', () => {
    expect(sortNames('name', createFolders(['上海', '餐饮', '办公']))).toEqual([
      '办公',
      '餐饮',
      '上海',
    ]);
  });

  it('orders numbers in names by value', () => {
    expect(sortNames('name', createFolders(['10月', '2月']))).toEqual(['2月', '10月']);
  });

  it('orders by total, largest first', () => {
    const invoices = [createInvoice({ folderId: 'B' })];
    expect(sortNames('total', createFolders(['A', 'B']), invoices)).toEqual(['B', 'A']);
  });

  it('counts a change to an invoice as recent activity in its folder', () => {
    const invoices = [createInvoice({ folderId: 'B', updatedAt: '2026-06-01T00:00:00.000Z' })];
    expect(sortNames('recent', createFolders(['A', 'B']), invoices)).toEqual(['B', 'A']);
  });

  it.each(FOLDER_ORDERS)('puts pinned folders first in %s order', (order) => {
    const folders = [...createFolders(['A']), createFolder({ name: 'Z', isPinned: true })];
    expect(sortNames(order, folders, [createInvoice({ folderId: 'A' })])).toEqual(['Z', 'A']);
  });
});

describe('searchSummaries', () => {
  it('ignores case and character width', () => {
    const { summaries } = summarizeFolders(createFolders(['Q1 Travel', 'Meals']), []);
    expect(getNames(searchSummaries(summaries, ' ｑ１ '))).toEqual(['Q1 Travel']);
  });
});
