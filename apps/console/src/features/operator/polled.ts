/** Only operators' own acts are announced, and not sign-ups or deliveries. */
export const polled = { refetchInterval: 15_000 };
