import { z } from 'zod';

const Warnings = z
  .array(z.string())
  .meta({ description: 'Names any field that was ignored, and any channel that is not ready.', example: [] });

/** For the reply to a save. The server then names in it each field of the request that the route lacks. */
export const withWarnings = <Shape extends z.ZodRawShape>(reply: z.ZodObject<Shape>) =>
  reply.extend({ warnings: Warnings.optional() });
