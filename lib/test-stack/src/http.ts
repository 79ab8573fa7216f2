import { request as plainRequest, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { request as secureRequest } from 'node:https';
import { stringify } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';

export interface RequestOptions {
  /** GET by default, or POST when there is a body. */
  method?: string;
  json?: unknown;
  form?: Record<string, string>;
  headers?: Record<string, string>;
  token?: string;
  /** The certificate of the authority to trust. */
  ca?: string;
}

export interface Reply<Body = unknown> {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
  /** The parsed text, if the reply is JSON. */
  body: Body;
}

/** One HTTP call that follows no redirect. Not `fetch`, which jest-expo replaces. */
export async function request<Body = unknown>(
  url: string,
  { method, json, form, headers, token, ca }: RequestOptions = {},
): Promise<Reply<Body>> {
  const payload = form ? stringify(form) : (JSON.stringify(json) as string | undefined);
  const contentType = form ? 'application/x-www-form-urlencoded' : 'application/json';
  const options = {
    method: method ?? (payload === undefined ? 'GET' : 'POST'),
    headers: {
      ...(payload !== undefined && { 'content-type': contentType }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    // A kept-alive connection would fail the first call after a restart.
    agent: false,
    ca,
  };
  const send = url.startsWith('https:') ? secureRequest : plainRequest;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    send(url, options, resolve).on('error', reject).end(payload);
  });
  const text = await readText(response);
  const isJson = text !== '' && response.headers['content-type']?.includes('json');
  const body = (isJson ? JSON.parse(text) : undefined) as Body;
  return { status: response.statusCode ?? 0, headers: response.headers, text, body };
}

export function bodyOf<Body>({ status, text, body }: Reply<Body>): Body {
  if (status >= 300) throw new Error(`The call failed with status ${status}: ${text}`);
  return body;
}
