import { expect, it } from 'vitest';
import { profileFrom } from './profile';

const profileWith = (claims) => profileFrom({ sub: 'user-1', org_id: 'org-1', ...claims });

it('fills in the names that a provider leaves out', () => {
  expect(profileWith({ email: 'operator@example.test', name: null, org_id: 42 })).toEqual({
    subject: 'user-1',
    email: 'operator@example.test',
    displayName: 'operator@example.test',
    role: 'operator',
    orgId: '42',
    orgName: '42',
  });
});

it('keeps names as text, less what the database cannot store', () => {
  expect(profileWith({ name: "<b>Pilote d'essai</b>\0\ud800" }).displayName).toBe(
    "<b>Pilote d'essai</b>",
  );
});

it.each([[['staff', 'supervisor']], ['supervisor'], ['staff, Supervisor']])(
  'finds the supervisor in the roles %j',
  (roles) => expect(profileWith({ roles }).role).toBe('supervisor'),
);

it.each([
  ['org_id', undefined],
  ['org_id', ' '],
  ['org_id', ['a', 'b']],
  ['org_id', 'a\0'],
  ['roles', { supervisor: true }],
])('refuses an account whose %s is %j', (claim, value) => {
  expect(() => profileWith({ [claim]: value })).toThrow(`no usable ${claim}`);
});
