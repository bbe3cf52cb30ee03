import { addressInputs } from '@multipush/client/sign-in/code-entry';

/** For addresses, codes and secrets. */
export const verbatim = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: 'off', spellCheck: false };

const fontFamily = 'var(--mantine-font-family-monospace)';

export const inputKinds = {
  email: { ...verbatim, ...addressInputs.email },
  phone: { ...verbatim, ...addressInputs.phone },
  emailOrPhone: { ...verbatim, ...addressInputs.emailOrPhone },
  source: { ...verbatim, styles: { input: { fontFamily } } },
  code: {
    ...verbatim,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    styles: { input: { fontFamily, letterSpacing: 4 } },
  },
} as const;
