import { addressInputs } from '@multipush/client/sign-in/code-entry';

/** For addresses, codes and secrets. */
export const verbatim = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: 'off', spellCheck: false };

export const inputKinds = {
  email: { ...verbatim, ...addressInputs.email },
  phone: { ...verbatim, ...addressInputs.phone },
  emailOrPhone: { ...verbatim, ...addressInputs.emailOrPhone },
  code: {
    ...verbatim,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    styles: { input: { fontFamily: 'var(--mantine-font-family-monospace)', letterSpacing: 4 } },
  },
} as const;
