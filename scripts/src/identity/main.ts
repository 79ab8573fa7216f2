// An OpenID provider for trying and testing the product. It believes whatever is typed into its
// form, so it listens on loopback only, and no setting changes that.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { People } from './people';
import { createProvider } from './provider';
import { createApp } from './routes';
import { Store } from './store';

const store = new Store(join(process.env.DATA_DIR ?? '.data', 'identity.json'));
const people = new People(store);

const server = createServer().listen(Number(process.env.PORT ?? 0), '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
server.on('request', createApp(createProvider(issuer, store, people), people));
console.log(`Local sign-in: ${issuer}`);
