import { createHash } from 'node:crypto';
import type { AccountClaims } from 'oidc-provider';
import { z } from 'zod';
import type { Store } from './store';

const label = (missing: string): z.ZodString =>
  z
    .string(missing)
    .trim()
    .min(1, missing)
    .max(100, 'Use at most 100 characters.')
    .regex(/^\P{Cc}*$/u, 'Use no control characters.');

export const personSchema = z.object({
  name: label('Enter your name.'),
  email: label('Enter your email.').regex(/^[^@\s]+@[^@\s]+$/, 'Enter an email address with an @.'),
  organisation: label('Enter your organisation.'),
  supervisor: z.string().optional().transform(Boolean),
});

export type Person = z.output<typeof personSchema>;

/** Ids follow from what was typed, whatever its case or spacing, so nobody has to register. */
function idOf(...words: string[]): string {
  const plain = words.map((word) => word.normalize('NFKC').toLowerCase().replace(/\s+/g, ' '));
  return createHash('sha256').update(plain.join('\n')).digest('hex').slice(0, 24);
}

export class People {
  constructor(private readonly store: Store) {}

  /** Creates or updates the account and gives its id. */
  admit(person: Person): string {
    const accountId = idOf(person.organisation, person.email);
    this.store.set(`Person:${accountId}`, person);
    this.store.set('LastAccount', accountId);
    return accountId;
  }

  remove(email: string): void {
    this.store.deleteWhere(
      (key) => key.startsWith('Person:') && this.store.get<Person>(key)?.email === email,
    );
  }

  latest(): Person | undefined {
    return this.store.get(`Person:${this.store.get<string>('LastAccount')}`);
  }

  claimsOf(accountId: string): AccountClaims | undefined {
    const person = this.store.get<Person>(`Person:${accountId}`);
    return (
      person && {
        sub: accountId,
        name: person.name,
        email: person.email,
        org_id: idOf(person.organisation),
        org_name: person.organisation,
        roles: person.supervisor ? ['supervisor'] : [],
      }
    );
  }
}
