import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clip, measure } from '../src/index.ts';
import { seeded } from './support.ts';

const units = ['characters', 'utf16', 'bytes', 'jsonBytes'] as const;

test('each unit counts its own way', () => {
  expect(units.map((unit) => measure('磁😀"\n', unit))).toEqual([4, 5, 9, 11]);
});

test('clip keeps as many whole graphemes as fit', async () => {
  const graphemes = fc.array(fc.constantFrom('a', '"', '磁', '👩‍💻', '🇨🇳', '👍🏽', 'e\u0301'), {
    maxLength: 30,
    size: 'max',
  });
  await fc.assert(
    fc.property(graphemes, fc.nat(80), fc.constantFrom(...units), (parts, max, unit) => {
      const shorter = parts.map((_part, count) => `${parts.slice(0, count).join('')}…`).reverse();
      const best = [parts.join(''), ...shorter, ''].find((candidate) => measure(candidate, unit) <= max);
      expect(clip(parts.join(''), { max, unit })).toBe(best);
    }),
    seeded,
  );
});
