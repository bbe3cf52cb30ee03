import type { Service } from './service.ts';
import { StartupError } from './settings/startup-error.ts';

/** Starts the service, and stops it on the first SIGINT or SIGTERM. Gives its port. */
export async function serve(service: Service) {
  const { settings, log } = service.parts;
  const listenFaults: Partial<Record<string, string>> = {
    EADDRINUSE: `Port ${settings.PORT} is taken: stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${settings.PORT}: set PORT to one above 1023.`,
    EADDRNOTAVAIL: `This machine does not have the address ${settings.HOST}: correct HOST.`,
    ENOTFOUND: `${settings.HOST} is not an address to listen on: set HOST to one such as 0.0.0.0, and the port in PORT.`,
  };
  const port = await service.start().catch((error: NodeJS.ErrnoException) => {
    const fault = ['listen', 'getaddrinfo'].includes(error.syscall ?? '') && listenFaults[error.code ?? ''];
    throw fault ? new StartupError(fault) : error;
  });

  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void signalled.then(async () => {
    log.info('Stopping once the work under way is done');
    await service.stop();
    process.exit(0);
  });
  return port;
}
