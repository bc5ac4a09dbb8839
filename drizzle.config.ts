import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './core/*/*-tables.ts',
  out: './core/database/migrations',
});
