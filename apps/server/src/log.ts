import { pino, type DestinationStream } from 'pino';

// Libraries hang requests and rows on their errors, and with them secrets and message bodies.
const err = (error: NodeJS.ErrnoException) => ({ code: error.code, message: error.message, stack: error.stack });

export const createLog = (level: string, destination?: DestinationStream) =>
  pino({ level, serializers: { err }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
