import { randomUUID } from 'node:crypto';
import { limits } from '@multipush/contract/limits';
import type { Language } from '@multipush/contract/text';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { ApiError } from '../../http/api-error.ts';
import { networkOf } from '../../http/network.ts';
import { DAY, HOUR, withDeadline } from '../../outside/clock.ts';
import { isAllowedCountry, spendOnCode } from '../quotas/quotas.ts';
import type { Address } from '../../outside/address.ts';
import { CODE_MINUTES, issueCode, redeemCode, refuseIfTooEarly, withdrawCode } from './store.ts';
import { wordCode, type CodeUse } from './wording.ts';

const CODES_PER_ADDRESS_A_DAY = 20;
const CODES_PER_NETWORK_AN_HOUR = 30;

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

export const canSendCodesTo = ({ email, sms }: Core, kind: Address['kind']) =>
  Boolean(kind === 'email' ? email : sms?.kinds.includes('code'));

/** Applies every rule that does not depend on whose address it is, and stores a new code. */
async function prepareCode(core: Core, request: CodeRequest) {
  const { address, ip } = request;
  if (!canSendCodesTo(core, address.kind)) throw new ApiError('method_unavailable', { field: 'address' });
  if (address.kind === 'phone' && !isAllowedCountry(core, address.value)) {
    throw new ApiError('country_not_allowed', { field: 'address' });
  }
  await refuseIfTooEarly(core, address.value, purposeOf(request));
  const waitMs =
    (await spend(core, { key: `codes-from:${networkOf(ip)}`, max: CODES_PER_NETWORK_AN_HOUR, periodMs: HOUR })) ||
    (await spend(core, { key: `codes-to:${address.value}`, max: CODES_PER_ADDRESS_A_DAY, periodMs: DAY }));
  if (waitMs) throw new ApiError('too_many_codes', { waitMs });
  return issueCode(core, address.value, purposeOf(request));
}

async function deliverCode(core: Core, { address, use, language }: CodeRequest, code: string) {
  const waitMs = await spendOnCode(core, address.kind === 'email' ? 'EMAIL' : 'SMS');
  if (waitMs) throw new ApiError('too_many_codes', { waitMs });

  const message = { kind: 'code', to: address.value, ...wordCode(code, use, language) } as const;
  const outcome = await withDeadline(core.clock, async (signal) =>
    address.kind === 'email'
      ? core.email?.send({ ...message, id: randomUUID() }, signal)
      : core.sms?.send({ ...message, params: { code, minutes: String(CODE_MINUTES) } }, signal),
  );
  if (outcome && outcome.kind !== 'delivered') {
    throw new ApiError('code_not_sent', { message: `the code could not be sent: ${outcome.reason}` });
  }
}

const CODE_SENT = { resendIn: limits.codeResendSeconds };

export async function sendCode(core: Core, request: CodeRequest) {
  const code = await prepareCode(core, request);
  try {
    await deliverCode(core, request, code);
  } catch (error) {
    await withdrawCode(core, request.address.value, purposeOf(request));
    throw error;
  }
  return CODE_SENT;
}

/** Sends only if `isWanted`, and after answering, so that neither the answer nor its timing tells which. */
export async function sendCodeDiscreetly(core: Core, request: CodeRequest, isWanted: () => Promise<boolean>) {
  const code = await prepareCode(core, request);
  const deliverIfWanted = async () => (await isWanted()) && deliverCode(core, request, code);
  core.background.run('sending a code', deliverIfWanted());
  return CODE_SENT;
}

/** Spends the code, or throws. */
export async function checkCode(core: Core, scope: CodeScope, code: string) {
  await redeemCode(core, scope.address.value, [purposeOf(scope)], code);
}
