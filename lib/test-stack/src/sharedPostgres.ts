import { startPostgres } from './postgres';

/** A global set-up: one server for a whole run, on which each stack makes its own database. */
export default async function startSharedPostgres(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return () => postgres.close();
}
