import { createRequire } from 'node:module';
import express, { type ErrorRequestHandler, type Express } from 'express';
import type Provider from 'oidc-provider';
import { errors } from 'oidc-provider';
import { z } from 'zod';
import { LOCAL_CLIENT_ID } from './client';
import { problemPage, signInPage } from './pages';
import { personSchema, type People } from './people';

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; frame-ancestors 'none'";

const FONT = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

const formSchema = z.record(z.string(), z.string()).catch({});

const explainExpiredForm: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof errors.SessionNotFound)) return next(error);
  response.status(400).send(problemPage('This form has expired or was already sent.'));
};

export function createApp(provider: Provider, people: People): Express {
  const app = express();

  app
    .route('/interaction/:id')
    .all((_request, response, next) => {
      response.set({ 'Content-Security-Policy': CONTENT_POLICY, 'Cache-Control': 'no-store' });
      next();
    })
    .get(async (request, response) => {
      await provider.interactionDetails(request, response);
      // Offering the last answers lands the console and the website in the same organisation.
      const { name, email, organisation = 'My organisation' } = people.latest() ?? {};
      response.send(signInPage({ values: { name, email, organisation } }));
    })
    .post(express.urlencoded(), async (request, response) => {
      const { params } = await provider.interactionDetails(request, response);
      const values = formSchema.parse(request.body);
      if (values.cancel) {
        const refusal = { error: 'access_denied', error_description: 'Sign-in cancelled' };
        return provider.interactionFinished(request, response, refusal);
      }

      const person = personSchema.safeParse(values);
      if (!person.success) {
        const { fieldErrors } = z.flattenError(person.error);
        return response.status(400).send(signInPage({ values, errors: fieldErrors }));
      }

      const accountId = people.admit(person.data);
      const grant = new provider.Grant({ accountId, clientId: LOCAL_CLIENT_ID });
      grant.addOIDCScope(String(params.scope));
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      return provider.interactionFinished(request, response, result);
    });

  // pnpm keeps packages in a folder whose name starts with a dot.
  app.get('/inter.woff2', (_request, response) => response.sendFile(FONT, { dotfiles: 'allow' }));

  // What an administrator does at a real provider: the person's next refresh is refused.
  app.delete('/people/:email', (request, response) => {
    people.remove(request.params.email);
    response.sendStatus(204);
  });

  app.use(explainExpiredForm);
  app.use(provider.callback());
  return app;
}
