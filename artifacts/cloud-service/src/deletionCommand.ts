import { openDatabase, type Database } from '@remote-drone/database';
import { eraseUser, listDeletionRequests } from './auth/deletion';
import { createLogger } from './lib/logger';
import { reasonFor } from './lib/reason';
import { readDatabaseSettings } from './settings';

const USAGE = 'Usage: deletion-requests list\n       deletion-requests erase <user id>';

type Action = (db: Database) => Promise<string>;

async function list(db: Database): Promise<string> {
  const lines = (await listDeletionRequests(db)).map((request) => {
    const { userId, requestedAt, email, name, organisation } = request;
    return [userId, requestedAt?.toISOString(), email, name, organisation].join('\t');
  });
  return lines.join('\n') || 'No deletion requests are waiting.';
}

async function erase(db: Database, userId: string): Promise<string> {
  if (await eraseUser(db, userId)) return `Erased user ${userId}.`;
  throw new Error(`No deletion request from a user with the id ${userId} is waiting.`);
}

function actionFor([verb, userId, ...rest]: string[]): Action {
  if (verb === 'list' && !userId) return list;
  if (verb === 'erase' && userId && rest.length === 0) return (db) => erase(db, userId);
  throw new Error(USAGE);
}

try {
  const action = actionFor(process.argv.slice(2));
  const { DATABASE_URL: url, DATA_DIR: dataDir } = readDatabaseSettings(process.env);
  const logger = createLogger('warn');
  const { db, close } = await openDatabase({ url, dataDir, logger, guest: true });
  console.log(await action(db).finally(close));
} catch (error) {
  console.error(reasonFor(error));
  process.exitCode = 1;
}
