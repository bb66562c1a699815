import { invoiceSchema, type Invoice } from '@shipiao/domain';
import { z } from 'zod';

import type { CacheEntry, CacheStorage } from '@/storage/types';

// Sharding limits the write after one edit to about 160 of 10,000 invoices.
const SHARD_COUNT = 64;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_value, index) => index);
const MANIFEST_KEY = 'invoices/manifest';

// Invoices are validated when they arrive, not at every start. Any change to the field list
// invalidates the cache; increment the prefix when a field keeps its name but changes its type.
const CACHE_VERSION = `1:${Object.keys(invoiceSchema.shape).join()}`;

const manifestSchema = z.object({ version: z.literal(CACHE_VERSION), cursor: z.string() });

/** The server's invoices as of `cursor`. */
export interface InvoiceSnapshot {
  cursor: string;
  invoicesById: ReadonlyMap<string, Invoice>;
}

export interface InvoiceCache {
  /** Returns null if the cache is empty, outdated or unreadable. */
  load(): Promise<InvoiceSnapshot | null>;
  /** Never rejects. After a failed write, the next call writes the affected shards again. */
  save(snapshot: InvoiceSnapshot, changedIds: readonly string[]): Promise<void>;
}

function getShardIndex(invoiceId: string): number {
  return Number.parseInt(invoiceId.slice(-2), 16) % SHARD_COUNT;
}

function getShardKey(shardIndex: number): string {
  return `invoices/${shardIndex}`;
}

function serializeShards(snapshot: InvoiceSnapshot, shardIndexes: Set<number>): CacheEntry[] {
  const shards = new Map<number, Invoice[]>([...shardIndexes].map((index) => [index, []]));
  for (const invoice of snapshot.invoicesById.values()) {
    shards.get(getShardIndex(invoice.id))?.push(invoice);
  }
  return [...shards].map(([index, invoices]) => [getShardKey(index), JSON.stringify(invoices)]);
}

export function createInvoiceCache(storage: CacheStorage): InvoiceCache {
  const dirtyShardIndexes = new Set(SHARD_INDEXES);

  async function readJson(key: string): Promise<unknown> {
    const json = await storage.getItem(key);
    if (json === null) throw new Error(`Cache entry is missing: key=${key}`);
    return JSON.parse(json);
  }

  return {
    async load() {
      try {
        const keys = [MANIFEST_KEY, ...SHARD_INDEXES.map(getShardKey)];
        const [manifest, ...shards] = await Promise.all(keys.map(readJson));
        const { cursor } = manifestSchema.parse(manifest);
        const invoicesById = new Map<string, Invoice>();
        for (const shard of shards as Invoice[][]) {
          for (const invoice of shard) invoicesById.set(invoice.id, invoice);
        }
        dirtyShardIndexes.clear();
        return { cursor, invoicesById };
      } catch {
        return null;
      }
    },

    async save(snapshot, changedIds) {
      for (const invoiceId of changedIds) dirtyShardIndexes.add(getShardIndex(invoiceId));
      if (dirtyShardIndexes.size === 0) return;

      const manifest = JSON.stringify({ version: CACHE_VERSION, cursor: snapshot.cursor });
      // The cursor is written last. If the disk is full or the app is killed, the stored cursor
      // stays behind the shards and the next start replays the changes.
      const [write] = await Promise.allSettled([
        storage.setItems([
          ...serializeShards(snapshot, dirtyShardIndexes),
          [MANIFEST_KEY, manifest],
        ]),
      ]);
      if (write.status === 'fulfilled') dirtyShardIndexes.clear();
    },
  };
}
