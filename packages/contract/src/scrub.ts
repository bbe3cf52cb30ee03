import { z } from 'zod';

/** Keeps these keys alone, and of them only those that have the expected shape. */
const only = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).optional().catch(undefined);
const matching = (pattern: RegExp) => z.string().regex(pattern).optional().catch(undefined);
const text = z.string().optional().catch(undefined);
const number = z.number().optional().catch(undefined);
const flag = z.boolean().optional();
const nameAndVersion = only({ name: text, version: text });

const Frame = z.object({ filename: text, function: text, lineno: number, colno: number, in_app: flag });

const Exception = z.object({
  type: matching(/^\w*(error|exception|rejection)$/i),
  value: z.string().catch(''),
  mechanism: only({ type: z.string(), handled: flag }),
  stacktrace: only({ frames: z.array(Frame) }),
});

const SourceMap = z.object({ type: z.literal('sourcemap'), code_file: z.string(), debug_id: z.string() });

/** All that a report may hold. Requests, breadcrumbs, users, variables and whatever a later SDK adds are left out. */
const Report = z.object({
  event_id: text,
  timestamp: number,
  level: z.enum(['fatal', 'error']).catch('error'),
  platform: text,
  release: text,
  dist: text,
  environment: text,
  sdk: nameAndVersion,
  debug_meta: only({ images: z.array(SourceMap) }),
  contexts: only({ os: nameAndVersion, runtime: nameAndVersion, device: only({ model: text }) }),
  tags: only({ doing: text, code: matching(/^([A-Za-z_]{1,40}|[0-9A-Z]{5})$/) }),
  exception: only({ values: z.array(Exception) }),
});

/** An error's message may quote anything, and no pattern can find a message body in it. So only these words survive. */
const STOCK_PHRASES = [
  /Cannot (read|set) propert(y|ies)( of (undefined|null))?/,
  /is not (a function|a constructor|an object|defined|iterable|valid JSON)/,
  /Maximum (call stack size|update depth) exceeded/,
  /Invalid (URL|time value|(array|string) length)/,
  /Minified React error #\d{1,3}\b/,
  /violates (unique|foreign key|not-null|check) constraint/,
  /invalid input syntax|does not exist|deadlock detected|out of memory/,
];

/** Sentry takes every line of a message that looks like a frame for one, and alerts are full of such lines. */
function ownFrames(frames: z.infer<typeof Frame>[], message: string) {
  const laterLines = message.split('\n').slice(1).join('\n');
  return frames
    .filter(({ filename = '' }) => /^[\w.:-]+$/.test(baseName(filename)) && !message.includes(baseName(filename)))
    .map((frame) => (laterLines.includes(frame.function ?? '') ? { ...frame, function: undefined } : frame));
}

const baseName = (path: string) => path.replace(/^.*[/\\]/, '');

/** Sentry's `beforeSend`, for the server and the app: a report says what failed and where, and nothing of a user's. */
export function scrub(event: object) {
  const { exception, ...report } = Report.parse(event);
  const { code, doing } = report.tags ?? {};
  const values = exception?.values.map(({ value: message, stacktrace, ...rest }) => {
    const phrase = STOCK_PHRASES.map((stock) => stock.exec(message)?.[0]).find(Boolean);
    return {
      ...rest,
      value: [phrase ?? code ?? 'Failed', doing && `while ${doing}`].filter(Boolean).join(' '),
      stacktrace: stacktrace && { frames: ownFrames(stacktrace.frames, message) },
    };
  });
  return { ...report, type: undefined, exception: { values }, fingerprint: ['{{ default }}', doing ?? 'crash'] };
}

/** The tags of a handled error. `doing` completes "Failed while…" and holds nothing of a user's. */
export const tagsOf = (error: unknown, doing: string) => ({ doing, code: only({ code: text }).parse(error)?.code });

/** What every SDK is started with. */
export const privateReporting = { beforeSend: scrub, maxBreadcrumbs: 0, sendClientReports: false };
