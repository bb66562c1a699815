import { readFile } from 'node:fs/promises';

import { importSellerList } from './import-seller-list';
import { parseSellerList } from './seller-list-parser';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { loadSettings } from '../settings';

async function runImportCommand(csvPath: string | undefined): Promise<void> {
  if (csvPath === undefined) throw new Error('Usage: npm run import-sellers -- FILE.csv');

  const sellers = parseSellerList(await readFile(csvPath));
  const { db, pool } = await connectDatabase(loadSettings().databaseUrl);
  try {
    await migrateDatabase(pool);
    await importSellerList(db, sellers);
  } finally {
    await pool.end();
  }
  process.stdout.write(`Imported ${sellers.length} sellers.\n`);
}

try {
  await runImportCommand(process.argv[2]);
} catch (error) {
  process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
  process.exitCode = 1;
}
