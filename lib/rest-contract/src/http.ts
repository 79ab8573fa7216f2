import type { Problem } from './generated/hooks';

const TIMEOUT_MS = 10_000;

/** A call that failed. Its message can be shown to the user as it is. */
export class ApiError extends Error implements Problem {
  override readonly name = 'ApiError';
  /** The service's error code, or `unreachable` or `timeout` when no answer came. */
  readonly error: string;
  readonly status: number | null;

  constructor({ error, message }: Problem, status: number | null = null) {
    super(message);
    this.error = error;
    this.status = status;
  }
}

/** Makes one call and gives its JSON. Every failure is an ApiError, bar the caller's own abort. */
export async function fetchJson<Body>(url: string, init: RequestInit = {}): Promise<Body> {
  const { response, text } = await fetchInTime(url, init);
  if (response.ok && text === '') return undefined as Body;

  const body = parseJson(text);
  if (response.ok && body !== undefined) return body as Body;
  if (isProblem(body)) throw new ApiError(body, response.status);

  const message = `The service gave an unexpected answer (HTTP ${response.status}).`;
  throw new ApiError({ error: 'unexpected_answer', message }, response.status);
}

async function fetchInTime(
  url: string,
  init: RequestInit,
): Promise<{ response: Response; text: string }> {
  const call = new AbortController();
  const abort = (): void => call.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  init.signal?.addEventListener('abort', abort);
  if (init.signal?.aborted) abort();

  try {
    const response = await fetch(url, { ...init, signal: call.signal });
    return { response, text: await response.text() };
  } catch (cause) {
    if (init.signal?.aborted) throw cause;
    throw new ApiError(
      call.signal.aborted
        ? { error: 'timeout', message: 'The service took too long to answer.' }
        : { error: 'unreachable', message: 'The service cannot be reached.' },
    );
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abort);
  }
}

/** A proxy or a captive portal may answer with a page instead. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isProblem(body: unknown): body is Problem {
  const { error, message } = (body ?? {}) as Partial<Problem>;
  return typeof error === 'string' && typeof message === 'string';
}
