export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

/** The origin of a service address. Plain text would expose tokens, so only loopback may use it. */
export function secureOrigin(serviceUrl: string): string {
  if (/^https?:\/\//i.test(serviceUrl)) {
    const { protocol, hostname, origin } = new URL(serviceUrl);
    if (protocol === 'https:' || isLoopbackHost(hostname)) return origin;
  }
  throw new Error(`The service address must start with https://, but it is "${serviceUrl}"`);
}
