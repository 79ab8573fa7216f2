import type { Href } from 'expo-router';

const isSignedInPath = (path: unknown): path is Href =>
  typeof path === 'string' && /^\/(drones|flights|settings)([/?]|$)/.test(path);

/** Where to go after signing in. A link could name another site; that leads to Drones instead. */
export function pathInApp(wanted: unknown): Href {
  return isSignedInPath(wanted) ? wanted : '/';
}
