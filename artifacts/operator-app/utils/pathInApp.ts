/** Where to go after signing in. A link could name another site; that leads to Drones instead. */
export function pathInApp(wanted: unknown): string {
  return typeof wanted === 'string' && /^\/(drones|flights|settings)([/?]|$)/.test(wanted)
    ? wanted
    : '/';
}
