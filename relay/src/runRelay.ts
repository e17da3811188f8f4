import { ConfigError } from './config/parseEnvironment';
import { createRelay, type RelayOptions } from './createRelay';
import { registerSignalHandlers } from './shutdown';

/** Runs the relay as this process. Exits with status 1 if `createOptions` or start-up fails. */
export async function runRelay(createOptions: () => RelayOptions): Promise<void> {
  try {
    const options = createOptions();
    const app = await createRelay(options);
    registerSignalHandlers(app);
    await app.listen({ host: options.config.RELAY_HOST, port: options.config.RELAY_PORT });
  } catch (error) {
    console.error('The relay cannot start.');
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
