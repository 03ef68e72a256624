import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './services/database/*Schema.ts',
  out: './services/database/migrations',
});
