/** The sign-in under way reads its own redirect; the router must not open a screen for it. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!/^\w+:\/+signed-in\b/.test(link.path)) return link.path;
  return link.initial ? '/' : null;
}
