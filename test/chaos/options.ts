import { hash } from 'node:crypto';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, sends: { type: 'string', default: '50000' } },
});

export const options = { seed: values.seed, sends: Number(values.sends) };

/** From 0 up to 1, fixed by the seed and the question, so that timing does not change what is drawn. */
export const chance = (question: string) =>
  hash('sha256', `${options.seed}:${question}`, 'buffer').readUInt32BE() / 2 ** 32;

export const choose = <Item>(items: Item[], question: string) => items[Math.floor(chance(question) * items.length)]!;
