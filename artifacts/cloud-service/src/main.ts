import { createLogger } from './lib/logger';
import { reasonFor } from './lib/reason';
import { startService } from './service';
import { readSettings } from './settings';

const STOP_DEADLINE_MS = 25_000;

/** Runs until it is told to stop, and returns the exit code. */
async function run(): Promise<number> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  let stop: (exitCode: number) => void;
  const stopped = new Promise<number>((resolve) => (stop = resolve));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));

  const service = await startService(settings, logger, () => {
    logger.fatal('another service took over the database while it was unreachable');
    stop(1);
  });
  // Scripts wait for this line, so no log level hides it.
  logger.child({}, { level: 'info' }).info({ url: service.url }, 'listening');

  const exitCode = await stopped;
  logger.info('stopping');
  setTimeout(() => {
    logger.fatal('gave up waiting for an orderly stop');
    process.exit(1);
  }, STOP_DEADLINE_MS);
  await service.close();
  logger.info('stopped');
  return exitCode;
}

try {
  process.exit(await run());
} catch (error) {
  console.error(reasonFor(error));
  process.exit(1);
}
