import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { Server, Socket } from 'node:net';
import { createSecureContext } from 'node:tls';
import { SMTPServer } from 'smtp-server';
import { MB } from '@multipush/contract/attachments';
import { networkOf } from '../../http/network.ts';
import { HOUR, MINUTE, SECOND, type Clock } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { StartupError } from '../../settings/startup-error.ts';
import { answerCommands, isExposed, refusal, type CommandNeeds } from './commands.ts';

export type MailNeeds = CommandNeeds & Pick<Parts, 'clock' | 'log'>;

const CONNECTIONS = 500;
const CONNECTIONS_PER_NETWORK = 50;
const LONGEST_SILENCE = MINUTE;
const LONGEST_CONNECTION = 10 * MINUTE;
const NO_CERTIFICATE = 'your token would cross the network in clear: set MAIL_IN_TLS_CERT or MAIL_IN_TRUSTED_CIDRS';
/** Base64 with its line breaks. */
const ENCODING_GROWTH = 1.37;

/** The library's own timeout is put off by every byte, so it would never end a connection that trickles. */
function boundConnections(server: Server, clock: Clock) {
  const networks = new Map<Socket, string>();
  server.on('connection', (socket) => {
    const timer = clock.setTimeout(() => socket.destroy(), LONGEST_CONNECTION);
    networks.set(socket, networkOf(socket.remoteAddress ?? ''));
    socket.once('close', () => {
      clock.clearTimeout(timer);
      networks.delete(socket);
    });
  });
  return {
    countFrom: (network: string) => [...networks.values()].filter((each) => each === network).length,
    destroy: () => networks.forEach((_, socket) => socket.destroy()),
  };
}

async function readCertificate({ settings }: MailNeeds) {
  const { MAIL_IN_TLS_CERT: certPath, MAIL_IN_TLS_KEY: keyPath } = settings.mailIn;
  if (!certPath || !keyPath) return undefined;
  try {
    const certificate = { cert: await readFile(certPath), key: await readFile(keyPath) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`MAIL_IN_TLS_CERT and MAIL_IN_TLS_KEY must be readable PEM files that match (${code}).`);
  }
}

/** Gives the function that stops it. */
export async function serveMail(needs: MailNeeds, port: number) {
  const { settings, clock, log, background } = needs;
  const host = settings.mailIn.MAIL_IN_HOST ?? settings.HOST;
  const certificate = await readCertificate(needs);

  const smtp: SMTPServer = new SMTPServer({
    ...answerCommands(needs),
    ...certificate,
    // Without ours, the library would use a certificate whose key is public.
    disabledCommands: certificate ? [] : ['STARTTLS'],
    // As a password, a token is no more exposed than as an address.
    allowInsecureAuth: true,
    authOptional: true,
    name: new URL(settings.PUBLIC_URL).hostname,
    size: Math.ceil(settings.quotas.FILE_MB_PER_MESSAGE * ENCODING_GROWTH + 1) * MB,
    maxClients: CONNECTIONS,
    maxRecipients: 100,
    socketTimeout: LONGEST_SILENCE,
    closeTimeout: 5 * SECOND,
    disableReverseLookup: true,
    lenientAddressParsing: true,
    onConnect(session, done) {
      if (!certificate && isExposed(needs, session)) return done(refusal(554, NO_CERTIFICATE));
      const isOneTooMany = connections.countFrom(networkOf(session.remoteAddress)) > CONNECTIONS_PER_NETWORK;
      done(isOneTooMany ? refusal(421, 'too many connections from your address') : null);
    },
  });
  const connections = boundConnections(smtp.server, clock);
  smtp.on('error', ({ code }: NodeJS.ErrnoException) => log.debug({ code }, 'A mail connection failed'));

  await once(smtp.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(`Mail cannot be taken at ${host}:${port} (${code}): correct MAIL_IN_PORT or MAIL_IN_HOST.`);
  });

  const renewal = clock.setInterval(() => {
    const renewing = readCertificate(needs).then((renewed) => renewed && smtp.updateSecureContext(renewed));
    background.run("reading the mail port's certificate", renewing);
  }, HOUR);

  return async () => {
    clock.clearInterval(renewal);
    await new Promise<void>((resolve) => smtp.close(resolve));
    connections.destroy();
  };
}
