// Serves the browser preview on the loopback interface, on port PORT.

import path from 'node:path';
import { loadConfig, runServer } from 'metro';
import { z } from 'zod';

const DEFAULT_PORT = 8080;
const portSchema = z.coerce.number().int().min(1).max(65_535);

async function startServer(): Promise<void> {
  const { data: port } = portSchema.safeParse(process.env.PORT || DEFAULT_PORT);
  if (port === undefined) {
    throw new Error(
      `PORT must be an integer from 1 to 65535: PORT=${process.env.PORT}`
    );
  }
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  await runServer(config, { host: '127.0.0.1', waitForBundler: true });
  console.log(`Dozeline preview: http://localhost:${port}/`);
}

startServer().catch((error: Error) => {
  console.error(`The preview did not start. ${error.message}`);
  process.exit(1);
});
