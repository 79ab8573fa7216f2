import type { IncomingMessage } from 'node:http';

/**
 * Browsers name the calling page in `Origin`, and only our own website may call. Other clients
 * send none, or (React Native's sockets) the service's own.
 */
export function isAllowedOrigin({ headers }: Pick<IncomingMessage, 'headers'>): boolean {
  if (headers.origin === undefined) return true;
  const origin = URL.parse(headers.origin);
  if (!origin) return false;
  // Parsing the host under the same scheme evens out case and default ports.
  return origin.host === URL.parse(`${origin.protocol}//${headers.host ?? ''}`)?.host;
}
