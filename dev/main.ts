import { networkInterfaces } from 'node:os';
import { curlFor } from '@multipush/contract/samples';
import { serve } from '@multipush/server/serve';
import { runEntry, StartupError } from '@multipush/server/settings/startup-error';
import { isPortFree } from '../test/world/ports.ts';
import { startExpo, startVite } from './bundlers.ts';
import { prepareDatabase } from './database.ts';
import { DEMO, REVIEWER, seed } from './seed/seed.ts';
import { createDevService } from './server.ts';
import { serveStandInPage } from './stand-in-page/serve.ts';
import { startStandIns } from './stand-ins.ts';

// This entry does not read .env, which may name a production database that must not be seeded.
const host = process.env.HOST || '127.0.0.1';
const firstPort = Number(process.env.PORT) || 8080;
const ports = {
  server: firstPort,
  app: firstPort + 1,
  console: firstPort + 2,
  standIns: firstPort + 3,
  mail: firstPort + 4,
};
const pages = { app: `${import.meta.dirname}/pages/app`, console: `${import.meta.dirname}/pages/console` };

function addressOf(port: number) {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal);
  const names: Partial<Record<string, string>> = { '127.0.0.1': 'localhost', '0.0.0.0': lan?.address ?? 'localhost' };
  return `http://${names[host] ?? host}:${port}`;
}

await runEntry(async () => {
  for (const port of Object.values(ports)) {
    if (await isPortFree(port, host)) continue;
    throw new StartupError(
      `Port ${port} is taken: stop what is using it, or set PORT to the first of five free ports.`,
    );
  }

  const url = addressOf(ports.server);
  const environment = {
    ...process.env,
    PUBLIC_URL: url,
    MAIL_IN_PORT: String(ports.mail),
    DATABASE_URL: await prepareDatabase(),
  };
  let isSeeded = false;
  const standIns = await startStandIns(url, ({ to, text }) => isSeeded && console.log(`To ${to}: ${text}`));
  const service = await createDevService(environment, standIns, { pages });
  await serve(service);

  const [token] = await Promise.all([
    seed(service, standIns),
    startExpo(host, ports.app, url),
    startVite(host, ports.console, url),
    serveStandInPage(standIns, host, ports.standIns),
  ]);
  isSeeded = true;

  const hello = { title: 'Hello from curl', content: 'It **works**.', channels: ['app', 'webhook'], wait: 10 };
  const everywhere = {
    title: 'Hello everywhere',
    channels: service.parts.channels.all.map(({ type }) => type),
    wait: 10,
  };
  console.log(`
Multipush is running. Ctrl-C stops it all.

  App        ${addressOf(ports.app)}
  Console    ${addressOf(ports.console)}
  Stand-ins  ${addressOf(ports.standIns)}
  API        ${url}/docs
  Mail in    ${addressOf(ports.mail).replace('http', 'smtp')}

Sign in as ${DEMO}, the operator, or as ${REVIEWER}. Codes are printed here.

Send to the app and a webhook:

${curlFor({ url, token }, hello)}

Or to all 22 channels:

${curlFor({ url, token }, everywhere)}
`);
});
