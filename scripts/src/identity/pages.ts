import escapeHtml from 'escape-html';
import { STYLE } from './style';

type FieldName = 'name' | 'email' | 'organisation';

export interface FormState {
  values: Partial<Record<FieldName | 'supervisor', string>>;
  errors?: Partial<Record<FieldName, string[]>>;
}

const FIELDS: { name: FieldName; label: string; attributes: string; note?: string }[] = [
  { name: 'name', label: 'Name', attributes: 'autocomplete="name" autofocus' },
  { name: 'email', label: 'Email', attributes: 'type="email" autocomplete="email"' },
  {
    name: 'organisation',
    label: 'Organisation',
    attributes: 'autocomplete="organization"',
    note: 'Pilots and operators see the same drones when they enter the same name here.',
  },
];

const LOGO = `<svg viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="5" cy="5" r="3.2"/><circle cx="19" cy="5" r="3.2"/>
  <circle cx="5" cy="19" r="3.2"/><circle cx="19" cy="19" r="3.2"/>
  <rect x="9" y="9" width="6" height="6" rx="2"/><path d="M5 5l4.5 4.5M19 5l-4.5 4.5M5 19l4.5-4.5M19 19l-4.5-4.5"/>
</svg>`;

function page(title: string, sheet: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Remote Drone Operation</title>
  <link rel="icon" href="data:,">
  <style>${STYLE}</style>
  <main>
    <header>${LOGO}<div><h1>${title}</h1><p>A local account, with no password</p></div></header>
    ${sheet}
  </main>
</html>`;
}

export function signInPage({ values, errors = {} }: FormState): string {
  const fields = FIELDS.map(({ name, label, attributes, note = '' }) => {
    const error = errors[name]?.[0];
    return `<div class="field">
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" value="${escapeHtml(values[name] ?? '')}" ${attributes}
        required maxlength="100" aria-invalid="${Boolean(error)}" aria-describedby="${name}-note">
      <p id="${name}-note" class="${error ? 'error' : 'note'}">${error ?? note}</p>
    </div>`;
  });
  return page(
    'Sign in',
    `<form class="sheet" method="post">
      ${fields.join('')}
      <label class="choice">
        <input type="checkbox" name="supervisor" ${values.supervisor ? 'checked' : ''}>
        <span>Supervisor <span class="note">(can only watch)</span></span>
      </label>
      <div class="actions">
        <button>Sign in</button>
        <button name="cancel" value="yes" formnovalidate>Cancel</button>
      </div>
    </form>`,
  );
}

export function problemPage(problem: string): string {
  return page(
    'Sign-in failed',
    `<div class="sheet"><p>${escapeHtml(problem)}</p><p>Go back to the app and sign in again.</p></div>`,
  );
}
