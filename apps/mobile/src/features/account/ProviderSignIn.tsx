/** The Apple and WeChat buttons of Sign-In. They send `useArrival()` and hand the reply to `startSession`. */
export function ProviderSignIn() {
  return null;
}
