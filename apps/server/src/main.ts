import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { parseConfig } from './config';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createApp(config);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err: error }) => {
    if (error !== undefined) app.log.error(error);
    // A connection whose request finishes during the shutdown must not wait for another request.
    app.server.keepAliveTimeout = 1;
    await app.close();
  });
  await app.listen({ host: config.host, port: config.port });
}

startServer().catch((error: Error) => {
  console.error(`The backup server did not start.\n${error.message}`);
  process.exit(1);
});
