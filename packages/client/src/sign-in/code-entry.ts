import { Address, Code } from '@multipush/contract/account';
import { z } from 'zod';

export const CodeEntry = z.object({ address: Address.trim().min(1), code: Code });
export type CodeEntry = z.infer<typeof CodeEntry>;

/** The keypad, autofill and example of an address field. */
export const addressInputs = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'ops@example.com' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+86 138 0013 8000' },
  emailOrPhone: { inputMode: 'email', autoComplete: 'username', placeholder: 'ops@example.com' },
} as const;
