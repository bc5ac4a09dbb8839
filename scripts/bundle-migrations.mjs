// Writes drizzle-kit's SQL files as one JSON array of statement lists, which Metro bundles without a plugin.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrationsDirectory = new URL('../core/database/migrations/', import.meta.url);

const migrations = readdirSync(migrationsDirectory)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(new URL(fileName, migrationsDirectory), 'utf8'))
  .map((script) => script.split('--> statement-breakpoint').map((statement) => statement.trim()));

writeFileSync(new URL('bundle.json', migrationsDirectory), `${JSON.stringify(migrations, null, 2)}\n`);
