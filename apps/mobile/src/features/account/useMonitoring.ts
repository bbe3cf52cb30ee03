/** Called once consent is given. `useApi().onFailure` reports every failed call. */
export function useMonitoring() {}
