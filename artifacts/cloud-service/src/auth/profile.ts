import { z } from 'zod';
import { invalidGrant } from '../lib/httpError';

/** What the identity provider says of a user. */
export interface Profile {
  subject: string;
  email: string;
  displayName: string;
  role: 'operator' | 'supervisor';
  orgId: string;
  orgName: string;
}

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;
const MAX_LABEL_LENGTH = 255;

// Tidying an identifier could merge two organisations, so a faulty one is refused instead.
const identifier = z
  .union([z.string(), z.int().transform(String)])
  .refine((id) => id.trim() && id.length <= MAX_LABEL_LENGTH && id.search(UNPRINTABLE) < 0);

const label = z
  .string()
  .transform((text) => text.slice(0, MAX_LABEL_LENGTH).replace(UNPRINTABLE, ' ').trim())
  .catch('');

const claimsSchema = z.object({
  sub: identifier,
  org_id: identifier,
  email: label,
  name: label,
  org_name: label,
  // Some providers send one role as plain text. Any other shape might hide `supervisor`.
  roles: z
    .union([z.array(z.string()), z.string().transform((text) => text.split(/[\s,]+/))])
    .nullish(),
});

export function profileFrom(idTokenClaims: object): Profile {
  const { data: claims, error } = claimsSchema.safeParse(idTokenClaims);
  if (!claims) {
    const faulty = error.issues.map((issue) => issue.path[0]).join(' or ');
    throw invalidGrant(
      `The identity provider sent no usable ${faulty} for this account. Ask your administrator.`,
    );
  }
  const supervises = claims.roles?.some((role) => role.toLowerCase() === 'supervisor');
  return {
    subject: claims.sub,
    email: claims.email,
    displayName: claims.name || claims.email || claims.sub,
    role: supervises ? 'supervisor' : 'operator',
    orgId: claims.org_id,
    orgName: claims.org_name || claims.org_id,
  };
}
