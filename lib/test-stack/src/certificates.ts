import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Certificates {
  /** The authority's certificate as PEM text, for a client's `ca` option. */
  ca: string;
  caFile: string;
  certFile: string;
  keyFile: string;
}

const SERVER_EXTENSIONS =
  'subjectAltName=DNS:localhost,IP:127.0.0.1\nextendedKeyUsage=serverAuth\n';

/** A new authority that nothing else trusts, and its certificate for this machine's loopback. */
export function issueCertificates(folder: string): Certificates {
  const openssl = (line: string): void => {
    execFileSync('openssl', line.split(' '), { cwd: folder, stdio: 'pipe' });
  };
  const newKey = '-newkey rsa:2048 -nodes -sha256';
  writeFileSync(join(folder, 'server.ext'), SERVER_EXTENSIONS);
  openssl(`req -x509 ${newKey} -days 2 -subj /CN=test-authority -keyout ca.key -out ca.pem`);
  openssl(`req ${newKey} -subj /CN=localhost -keyout server.key -out server.csr`);
  openssl(
    'x509 -req -in server.csr -CA ca.pem -CAkey ca.key -set_serial 1 -days 2 -sha256 -extfile server.ext -out server.pem',
  );
  const caFile = join(folder, 'ca.pem');
  return {
    ca: readFileSync(caFile, 'utf8'),
    caFile,
    certFile: join(folder, 'server.pem'),
    keyFile: join(folder, 'server.key'),
  };
}
