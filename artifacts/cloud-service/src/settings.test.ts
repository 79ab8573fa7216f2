import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = { OIDC_ISSUER: 'https://id.example.test', OIDC_CLIENT_ID: 'drones' };
const DATABASE_URL = 'postgres://drones@127.0.0.1/drones';
const NOT_PEM = import.meta.filename;

const read = (env) => readSettings({ ...REQUIRED, ...env });

describe('settings', () => {
  it('default to loopback and the embedded database', () => {
    expect(read({})).toMatchObject({ HOST: '127.0.0.1', DATA_DIR: '.data', secure: false });
  });

  it('take an empty value as unset, and ignore a Windows line ending', () => {
    expect(read({ PORT: '', TLS_CERT: '\r', HOST: 'localhost\r' })).toMatchObject({
      PORT: 8080,
      HOST: 'localhost',
      tls: undefined,
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['BEHIND_TLS_PROXY', 'maybe'],
    ['DATABASE_URL', 'mysql://drones'],
    ['OIDC_ISSUER', ''],
    ['OIDC_ISSUER', 'id.example.test'],
    ['OIDC_ISSUER', 'http://id.example.test'],
    ['OIDC_CLIENT_ID', ''],
    ['IDENTITY_APP_URL', 'no address'],
    ['ACCESS_TOKEN_TTL_S', '0'],
    ['VIDEO_PUBLISH_URL', 'rtmp://drones.example.test'],
    ['LOG_LEVEL', 'loud'],
    ['TLS_CERT', NOT_PEM],
  ])('name %s when it is "%s"', (name, value) => {
    expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} `));
  });

  it('name every faulty setting at once', () => {
    expect(() => readSettings({ PORT: 'x' })).toThrow(/PORT.*\nOIDC_ISSUER.*\nOIDC_CLIENT_ID/);
  });

  it('refuse TLS files that are missing or hold no certificate, and quote no key', () => {
    expect(() => read({ TLS_CERT: NOT_PEM, TLS_KEY: '-----BEGIN PRIVATE KEY-----' })).toThrow(
      /^TLS_KEY must be the path of a readable file \(ENOENT\)\.$/,
    );
    expect(() => read({ TLS_CERT: NOT_PEM, TLS_KEY: NOT_PEM })).toThrow('PEM certificate');
  });

  it.each(['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example.test'])(
    'require TLS and PostgreSQL on %s',
    (HOST) => {
      expect(() => read({ HOST, DATABASE_URL })).toThrow('TLS_CERT');
      expect(() => read({ HOST, DATABASE_URL, BEHIND_TLS_PROXY: 'false' })).toThrow('TLS_CERT');
      expect(() => read({ HOST, BEHIND_TLS_PROXY: '1' })).toThrow('DATABASE_URL');
      expect(read({ HOST, DATABASE_URL, BEHIND_TLS_PROXY: 'true' }).secure).toBe(true);
    },
  );
});
