/** For addresses, codes and secrets. */
export const verbatim = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: 'off', spellCheck: false };

export const inputKinds = {
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email', placeholder: 'ops@example.com' },
  phone: { ...verbatim, inputMode: 'tel', autoComplete: 'tel', placeholder: '+86 138 0013 8000' },
  emailOrPhone: { ...verbatim, inputMode: 'email', autoComplete: 'username', placeholder: 'ops@example.com' },
  code: {
    ...verbatim,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    styles: { input: { fontFamily: 'var(--mantine-font-family-monospace)', letterSpacing: 4 } },
  },
} as const;
