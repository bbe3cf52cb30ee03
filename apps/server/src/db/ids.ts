import { randomUUID } from 'node:crypto';

const PER_MILLISECOND = 0x1000;
let millisecond = 0;
let counter = 0;
let prefix = '';

/** A version 7 UUID that sorts after the last. The uuid package asks the system for randomness each time, which is slow. */
export function newId() {
  if (Date.now() > millisecond || ++counter === PER_MILLISECOND) {
    millisecond = Math.max(Date.now(), millisecond + 1);
    counter = 0;
    prefix = millisecond.toString(16).padStart(12, '0').replace(/^.{8}/, '$&-');
  }
  return `${prefix}-7${counter.toString(16).padStart(3, '0')}${randomUUID().slice(18)}`;
}
