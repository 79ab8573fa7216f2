import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';
import { act, Refusal } from './console/actions';
import { ownPageOnly } from './console/ownPageOnly';
import { pageViewOf, stateOf } from './console/view';
import type { Simulator } from './simulator';

const PAGE_FOLDER = fileURLToPath(new URL('../console/', import.meta.url));
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

// Express knows an error handler by its four parameters.
const sendError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _in,
  response,
  _next,
) => {
  const code = error instanceof Refusal ? error.code : 'invalid_request';
  response.status(error.status ?? 500).json({ error: code, message: error.message });
};

/** The PIC's page, and the same actions for scripts. */
export function consoleApp(simulator: Simulator): Express {
  const { signIn, controller } = simulator;
  let signInProblem: string | null = null;
  const failSignIn = ({ message }: Error): string => {
    signInProblem = `Could not sign in: ${message}`;
    return '/';
  };

  return (
    express()
      .use(ownPageOnly)
      .use(
        helmet({
          contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
          // Under the default, some browsers give the page's own requests the origin "null".
          referrerPolicy: { policy: 'same-origin' },
        }),
      )
      .get('/state', (_request, response) => response.json(stateOf(simulator)))
      .get('/commands', (_request, response) => response.json(simulator.commands))
      .get('/view', (_request, response) =>
        response.json({ ...pageViewOf(simulator), signInProblem }),
      )
      // Whatever the content type, so that a plain `curl -d` works.
      .post('/actions/:name', express.json({ type: () => true }), (request, response) => {
        act(simulator, request.params.name, request.body);
        response.json(stateOf(simulator));
      })
      .get('/sign-in', async (request, response) => {
        signInProblem = null;
        const redirectUri = `http://127.0.0.1:${request.socket.localPort}/signed-in`;
        response.redirect(await signIn.begin(redirectUri).catch(failSignIn));
      })
      .get('/signed-in', async (request, response) => {
        const { searchParams } = new URL(request.url, 'http://console');
        await signIn.finish(searchParams).then(() => {
          // A socket stays with the user who opened it.
          controller.disconnect();
          controller.connect();
        }, failSignIn);
        response.redirect('/');
      })
      .get('/inter.woff2', (_request, response) =>
        response.sendFile(FONT_FILE, { dotfiles: 'allow' }),
      )
      .use(express.static(PAGE_FOLDER))
      .use(() => {
        throw new Refusal(404, 'not_found', 'No such address.');
      })
      .use(sendError)
  );
}
