import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Attachment } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { flood, type Misbehaviour } from './wire.ts';

interface Mail {
  from: string;
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string | undefined;
  headers: Record<string, string>;
  attachments: Attachment[];
}

const USER = 'push@example.com';
const LONGEST_LINE = 998;

const misbehaviours: Record<Misbehaviour, (socket: Socket) => void> = {
  hang: () => {},
  reset: (socket) => socket.resetAndDestroy(),
  garbage: (socket) => socket.end('<html>\u0000\r\n'),
  endless: flood,
  error: (socket) => socket.end('421 4.3.2 Service not available\r\n'),
};

const refusal = (responseCode: number, text: string) => Object.assign(new Error(text), { responseCode });

/** A relay without TLS that wants a login and, as QQ and 163 do, mail from that login's own address. */
export async function startSmtp() {
  const password = randomUUID();
  const sent: Mail[] = [];
  const refusals: Error[] = [];
  const sockets = new Set<Socket>();
  const greetings = new Set<string>();
  let misbehaviour: Misbehaviour | undefined;
  let logins = 0;

  async function accept(raw: Buffer, to: string[]) {
    const lines = raw.toString('latin1').split('\r\n');
    if (lines.some((line) => line.length > LONGEST_LINE)) throw refusal(554, '5.6.0 Line too long');
    const { from, subject = '', text = '', html, headers, attachments } = await PostalMime.parse(raw);
    const headersByName = Object.fromEntries(headers.map(({ key, value }) => [key, value]));
    sent.push({ from: from?.address ?? '', to, subject, text, html, headers: headersByName, attachments });
  }

  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth(auth, _session, done) {
      logins += 1;
      if (auth.username === USER && auth.password === password) done(null, { user: USER });
      else done(refusal(535, '5.7.8 Authentication failed'));
    },
    onMailFrom({ address }, { hostNameAppearsAs: greeting }, done) {
      greetings.add(greeting);
      // As Google's relay does.
      if (/^(\[127\.|localhost$)/.test(greeting)) done(refusal(421, '4.7.0 Try again later (EHLO)'));
      else done(address === USER ? null : refusal(553, '5.7.1 Not your address'));
    },
    onRcptTo: (_address, _session, done) => done(refusals.shift()),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => accept(raw, to))
        .then(() => done(), done);
    },
  });
  // A client that hangs up is no fault of the relay's.
  relay.on('error', () => {});

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => {});
    if (misbehaviour) misbehaviours[misbehaviour](socket);
    else relay.server.emit('connection', socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const hangUp = () => sockets.forEach((socket) => socket.destroy());

  return {
    settings: {
      SMTP_URL: `smtp://${encodeURIComponent(USER)}:${password}@127.0.0.1:${port}?requireTLS=false`,
      MAIL_FROM: `Multipush <${USER}>`,
    },
    sent,
    greetings,
    logins: () => logins,
    connections: () => sockets.size,
    /** Answers the next recipient so: 4xx defers it, 5xx refuses it. */
    refuseOnce: (code: number, text: string) => void refusals.push(refusal(code, text)),
    misbehave: (mode: Misbehaviour | undefined) => {
      misbehaviour = mode;
      hangUp();
    },
    close: async () => {
      hangUp();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
