export function isTrusted(url: string, trustedDomains: readonly string[]) {
  const host = URL.canParse(url) ? new URL(url).hostname.replace(/\.$/, '') : '';
  return trustedDomains.some((domain) => `.${host}`.endsWith(`.${domain.toLowerCase()}`));
}
