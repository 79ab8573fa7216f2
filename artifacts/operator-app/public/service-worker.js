// Keeps the website's own files so that it opens offline. The page always comes from the network
// when there is one, and nothing under /api passes through here.

const CACHE = 'website';
const PAGE = '/';
/** The build puts a hash of the content in these names, so a kept copy is never out of date. */
const BUILT_FILE = /^\/(_expo\/static|assets)\//;
const BUILT_FILE_IN_TEXT = /\/(?:_expo\/static|assets)\/[^"'\s]+\.(?:js|css|ttf)/g;

self.addEventListener('install', (event) => {
  event.waitUntil(
    fetch(PAGE)
      .then(keepRelease)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (BUILT_FILE.test(pathname)) event.respondWith(builtFile(event));
  else if (event.request.mode === 'navigate') event.respondWith(page(event));
});

async function page(event) {
  try {
    const response = await fetch(event.request);
    if (response.status >= 500) return (await caches.match(PAGE)) ?? response;
    event.waitUntil(keepRelease(response.clone()));
    return response;
  } catch {
    return (await caches.match(PAGE)) ?? Response.error();
  }
}

/** The map's and the video player's code is kept from when it is first used. */
async function builtFile(event) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(event.request, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.ok) event.waitUntil(cache.put(event.request, response.clone()));
  return response;
}

/** Keeps a page with its scripts and fonts, and only then lets go of the release before it. */
async function keepRelease(response) {
  if (!response.ok || !response.headers.get('Content-Type')?.includes('text/html')) return;
  const cache = await caches.open(CACHE);
  const html = await response.text();
  if (html === (await (await cache.match(PAGE))?.text())) return;

  const linked = filesNamedIn(html);
  await cache.addAll(linked);
  const texts = await Promise.all(linked.map(async (path) => (await cache.match(path)).text()));
  const named = filesNamedIn(texts.join('\n'));
  await cache.addAll(named.filter((path) => path.endsWith('.ttf')));
  // A copy without the address that it was asked at: a sign-in's redirect carries a code.
  await cache.put(PAGE, new Response(html, { headers: response.headers }));

  const current = new Set([PAGE, ...linked, ...named]);
  for (const request of await cache.keys()) {
    if (!current.has(new URL(request.url).pathname)) await cache.delete(request);
  }
}

function filesNamedIn(text) {
  return [...new Set(text.match(BUILT_FILE_IN_TEXT))];
}
