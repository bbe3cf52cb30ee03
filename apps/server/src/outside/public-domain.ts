const PRIVATE_HOST = /^[^.]*$|\.(\d+|localhost|local|localdomain|internal|lan|home|corp|arpa|test|example|invalid)$/i;

/** False for an IP address, and for a name that means something only on its own network. */
export const isPublicDomain = (host: string) => !PRIVATE_HOST.test(host);
