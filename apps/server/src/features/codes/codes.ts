import { randomUUID } from 'node:crypto';
import { limits } from '@multipush/contract/limits';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Language } from '@multipush/contract/text';
import type { Core } from '../../core.ts';
import { refund, spend, type Allowance } from '../../db/allowances.ts';
import { inTransaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { networkOf } from '../../http/network.ts';
import { DAY, HOUR, withDeadline } from '../../outside/clock.ts';
import { codeQuotas, isAllowedCountry } from '../quotas/quotas.ts';
import type { Address } from '../../outside/address.ts';
import { refuseIfLocked } from './guesses.ts';
import { CODE_MINUTES, issueCode, redeemCode, withdrawCode } from './store.ts';
import { wordCode, type CodeUse } from './wording.ts';

export type CodeNeeds = Pick<Core, 'db' | 'clock' | 'vault' | 'settings' | 'email' | 'sms'>;

/** A code asked for by a signed-in user is good for that user alone. */
interface CodeScope {
  address: Address;
  use: CodeUse;
  userId?: string;
}

interface CodeRequest extends CodeScope {
  language: Language;
  ip: string;
}

export const purposeOf = ({ use, userId }: Omit<CodeScope, 'address'>) => (userId ? `${use}:${userId}` : use);

export const canSendCodesTo = ({ email, sms }: Pick<Core, 'email' | 'sms'>, kind: Address['kind']) =>
  Boolean(kind === 'email' ? email : sms?.kinds.includes('code'));

const networkAllowance = ({ ip }: CodeRequest) => ({ key: `codes-from:${networkOf(ip)}`, max: 30, periodMs: HOUR });

/** One stranger can use up only their own share of an address's codes, and a member none of those for signing in. */
const addressAllowances = ({ address, ip, userId }: CodeRequest) =>
  userId
    ? [{ key: `codes-for:${userId}`, max: 20, periodMs: DAY }]
    : [
        { key: `codes-to:${address.value}:${networkOf(ip)}`, max: 20, periodMs: DAY },
        { key: `codes-to:${address.value}`, max: 60, periodMs: DAY },
      ];

/** Spends one use of every allowance, or of none. */
const spendAll = ({ db, clock }: Pick<Core, 'db' | 'clock'>, allowances: Allowance[]) =>
  inTransaction(db, async (tx) => {
    for (const allowance of allowances) {
      const waitMs = await spend({ db: tx, clock }, allowance);
      if (waitMs) throw new ApiError('too_many_codes', { waitMs });
    }
  });

/** Applies every rule that does not depend on whose address it is, and stores a new code. */
async function prepareCode(core: CodeNeeds, request: CodeRequest) {
  const { address, ip, userId } = request;
  if (!canSendCodesTo(core, address.kind)) throw new ApiError('method_unavailable', { field: 'address' });
  if (address.kind === 'phone' && !isAllowedCountry(core, address.value)) {
    throw new ApiError('country_not_allowed', { field: 'address' });
  }
  await refuseIfLocked(core, { secret: 'code', address: address.value, guesser: userId ?? networkOf(ip) });
  // One transaction, so that a refused request spends no allowance.
  return inTransaction(core.db, async (db) => {
    const code = await issueCode({ ...core, db }, address.value, purposeOf(request));
    await spendAll({ ...core, db }, [networkAllowance(request), ...addressAllowances(request)]);
    return code;
  });
}

async function deliverCode(core: CodeNeeds, { address, use, language, userId }: CodeRequest, code: string) {
  await spendAll(core, codeQuotas(core, address.kind === 'email' ? 'EMAIL' : 'SMS', userId));

  const message = { kind: 'code', to: address.value, ...wordCode(code, use, language) } as const;
  const outcome = await withDeadline(core.clock, async (signal) =>
    address.kind === 'email'
      ? core.email?.send({ ...message, id: randomUUID() }, signal)
      : core.sms?.send({ ...message, params: { code, minutes: String(CODE_MINUTES) } }, signal),
  );
  if (outcome && outcome.kind !== 'delivered') {
    throw new ApiError('code_not_sent', { message: `the code could not be sent: ${reasonSentence(outcome.reason)}` });
  }
}

const CODE_SENT = { resendIn: limits.codeResendSeconds };

export async function sendCode(core: CodeNeeds, request: CodeRequest) {
  const code = await prepareCode(core, request);
  try {
    await deliverCode(core, request, code);
  } catch (error) {
    await withdrawCode(core, request.address.value, purposeOf(request));
    for (const { key } of addressAllowances(request)) await refund(core.db, [key]);
    throw error;
  }
  return CODE_SENT;
}

/** Sends only if `isWanted`, and after answering, so that neither the answer nor its timing tells which. */
export async function sendCodeDiscreetly(
  core: CodeNeeds & Pick<Core, 'background'>,
  request: CodeRequest,
  isWanted: () => Promise<boolean>,
) {
  const code = await prepareCode(core, request);
  const deliverIfWanted = async () => (await isWanted()) && deliverCode(core, request, code);
  core.background.run('sending a code', deliverIfWanted());
  return CODE_SENT;
}

/** Spends the code, or throws. */
export const checkCode = (core: Pick<Core, 'db' | 'clock' | 'vault'>, scope: Required<CodeScope>, code: string) =>
  redeemCode(core, { address: scope.address.value, guesser: scope.userId, purpose: purposeOf(scope), code });
