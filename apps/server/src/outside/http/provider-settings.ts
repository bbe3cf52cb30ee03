import type { z } from 'zod';

/** A refinement that refuses half a provider: once one of `names` is set, all of them and `alsoNeeded` must be. */
export const setTogether =
  <Name extends string>(names: Name[], alsoNeeded: Name[] = []) =>
  (settings: Partial<Record<NoInfer<Name>, unknown>>, context: z.RefinementCtx<unknown>) => {
    const given = names.find((name) => settings[name] !== undefined);
    if (!given) return;
    for (const name of [...names, ...alsoNeeded].filter((needed) => settings[needed] === undefined)) {
      context.addIssue({ code: 'custom', path: [name], message: `must be set, since ${given} is` });
    }
  };
