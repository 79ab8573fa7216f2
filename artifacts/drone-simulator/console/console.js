const POLL_MS = 150;
const PROBLEM_SHOWN_MS = 5000;
const UNREACHABLE = 'The simulator does not answer.';

const element = (id) => document.getElementById(id);
let actionProblem = null;

/** Only ever as text, and only on change, so that a screen reader does not repeat it. */
function say(id, text) {
  if (element(id).textContent !== text) element(id).textContent = text;
}

function show(id, shown) {
  element(id).hidden = !shown;
}

/** Two buttons share a place. Whichever appears inherits the keyboard's focus. */
function showEither(firstId, secondId, showSecond) {
  const [shown, hidden] = showSecond ? [secondId, firstId] : [firstId, secondId];
  const hadFocus = document.activeElement === element(hidden);
  show(shown, true);
  show(hidden, false);
  if (hadFocus) element(shown).focus();
}

function renderPilot({ tone, headline, explanation, remoteEnabled }) {
  element('pilot').dataset.tone = tone;
  // Armed before anyone has control, since this page learns of a grant a moment late.
  element('reclaim').disabled = remoteEnabled === false;
  say('headline', headline);
  say('explanation', explanation);
  document.title = `${headline} · Pilot's console`;
}

function renderSteps({ link, readings, remoteEnabled }) {
  const steps = {
    'step-link': link.connected,
    'step-fly': readings.isFlying === true,
    'step-enable': remoteEnabled,
  };
  const next = Object.keys(steps).find((id) => !steps[id]);
  for (const [id, done] of Object.entries(steps)) {
    element(id).dataset.done = done;
    element(id).ariaCurrent = id === next ? 'step' : null;
  }
  say('link-note', link.note);
  show('sign-in', link.offer === 'sign-in');
  show('reconnect', link.offer === 'reconnect');
  showEither('takeoff', 'land', steps['step-fly']);
  showEither('enable', 'disable', remoteEnabled);
  say(
    'enable-note',
    remoteEnabled
      ? 'Now open this drone in the operator app and press Take control.'
      : 'This lets an operator take control without asking you again.',
  );
}

function renderReadings({ aircraftName, readings, videoAvailable }) {
  const reading = (value, digits, unit) => (value === null ? '–' : value.toFixed(digits) + unit);
  const { altAgl, hSpeed, heading, batteryPct, flightMode } = readings;
  say('aircraft', aircraftName);
  say('height', reading(altAgl, 1, ' m'));
  say('speed', reading(hSpeed, 1, ' m/s'));
  say('heading', reading(heading && Math.round(heading + 360) % 360, 0, '°'));
  say('battery', reading(batteryPct, 0, '%'));
  say('mode', flightMode ?? '–');
  say('video', videoAvailable ? 'Live' : 'Off');
}

function renderFaults({ answer, telemetryPaused }) {
  for (const id of ['allow', 'deny', 'ignore']) element(id).ariaPressed = id === answer;
  element('pause-telemetry').ariaPressed = telemetryPaused;
  element('resume-telemetry').ariaPressed = !telemetryPaused;
}

function renderTrouble(message) {
  say('trouble', message ?? '');
  show('trouble', message);
}

async function call(path, init) {
  const response = await fetch(path, { ...init, signal: AbortSignal.timeout(2000) }).catch(() => {
    throw new Error(UNREACHABLE);
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

async function poll() {
  try {
    const view = await call('/view');
    for (const render of [renderPilot, renderSteps, renderReadings, renderFaults]) render(view);
    const isRecent = actionProblem && performance.now() - actionProblem.atMs < PROBLEM_SHOWN_MS;
    renderTrouble(isRecent ? actionProblem.message : view.signInProblem);
  } catch ({ message }) {
    renderPilot({ tone: 'pic', headline: 'No report', explanation: message });
  }
  setTimeout(poll, POLL_MS);
}

for (const button of document.querySelectorAll('[data-action]')) {
  button.addEventListener('click', () => {
    const { action, pct } = button.dataset;
    const body = pct && JSON.stringify({ pct: Number(pct) });
    actionProblem = null;
    call(`/actions/${action}`, { method: 'POST', body }).catch(({ message }) => {
      actionProblem = { message, atMs: performance.now() };
    });
  });
}

poll();
