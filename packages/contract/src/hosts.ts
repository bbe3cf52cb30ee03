export const hostOf = (url: string) => (URL.canParse(url) ? new URL(url).hostname.replace(/\.$/, '') : '');

export const isTrusted = (url: string, trustedDomains: readonly string[]) =>
  trustedDomains.some((domain) => `.${hostOf(url)}`.endsWith(`.${domain.toLowerCase()}`));

const LOCAL_HOSTS = [
  /^[a-z][\w-]*$/i,
  /^[\w.-]+\.(localhost|local|localdomain|internal|lan|home|corp|home\.arpa)$/i,
  /^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // The range that Tailscale hands out.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  /^\[(::1|f[cd][\da-f]{2}:[\da-f:]*)\]$/i,
];

/** Judged by how it is written. What a public name resolves to is up to its owner, who may answer each asker differently. */
export const isOnOwnNetwork = (url: string) => LOCAL_HOSTS.some((pattern) => pattern.test(hostOf(url)));
