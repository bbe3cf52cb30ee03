import type { MailNeeds } from './server.ts';

/** A server that takes no mail never loads the libraries for it. */
export function createMailIn(needs: MailNeeds) {
  const port = needs.settings.mailIn.MAIL_IN_PORT;
  let close: (() => Promise<void>) | undefined;
  return {
    async start() {
      if (port) close = await (await import('./server.ts')).serveMail(needs, port);
    },
    stop: () => close?.(),
  };
}
