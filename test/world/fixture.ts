import { test as base, expect, onTestFinished } from 'vitest';
import { startWorld } from './world.ts';

/** A test with a default world, which also fails if the server logs a fault of its own. */
export const test = base.extend<{ world: any }>({
  world: async ({}, provide) => {
    const world = await startWorld();
    await provide(world);
    await world.close();
    expect(world.faults()).toEqual([]);
  },
});

/** The same, for a test whose world needs settings or fakes. */
export async function worldWith(options): Promise<any> {
  const world = await startWorld(options);
  onTestFinished(async () => {
    await world.close();
    if (!options.expectsFaults) expect(world.faults()).toEqual([]);
  });
  return world;
}
