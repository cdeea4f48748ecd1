import { createTokenVerifier } from './auth/access-tokens.ts';
import { systemClock } from './clock.ts';
import { runCommand } from './commands/run-command.ts';
import { createServer } from './create-server.ts';
import { loadProviders } from './providers/load-providers.ts';

await runCommand(async (settings) => {
  await using server = await createServer({
    settings,
    clock: systemClock,
    tokenVerifier: createTokenVerifier(settings.tokenSecret, systemClock),
    providers: await loadProviders(settings),
  });

  await server.startWorkers();
  await server.http.listen({ host: settings.host, port: settings.port });

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
});
