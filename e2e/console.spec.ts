import { randomUUID } from 'node:crypto';
import { waitFor } from '@remote-drone/test-stack';
import { expect, expectAccessible, fillSignInForm, test } from './support';

const MARKUP_NAME = '<img src=x> & Operator';

test("The pilot's console guides a hand-over, shows who flies, and reclaims", async ({
  page,
  stack,
  person,
}) => {
  const simulator = await stack.startSimulator();
  const headline = page.getByRole('status').getByRole('heading');
  const nextStep = page.locator('[aria-current=step]');
  await page.goto(simulator.url);
  await expect(headline).toHaveText('You have the aircraft');
  await expectAccessible(page);

  await nextStep.getByRole('link', { name: 'Sign in' }).click();
  await fillSignInForm(page, person);
  await nextStep.getByRole('button', { name: 'Take off' }).click();
  await nextStep.getByRole('button', { name: 'Enable' }).click();
  await expect(headline).toHaveText('You are flying');

  const droneId = await simulator.waitForDrone();
  const user = await stack.signIn({ name: MARKUP_NAME, organisation: person.organisation });
  const operator = await stack.connectOperator(user);
  const session = () => operator.received('control:state').at(-1);
  let seq = 0;
  const fly = setInterval(() => {
    const { state, sessionId = '' } = session() ?? {};
    const sticks = { kind: 'sticks', throttle: 0, yaw: 0, pitch: 0.5, roll: 0 } as const;
    const ts = new Date().toISOString();
    if (state === 'active') operator.emit('control:cmd', { ...sticks, sessionId, seq: ++seq, ts });
  }, 100);
  operator.on('disconnect', () => clearInterval(fly));

  // Denied until the take-off is over and the pilot has let go.
  await expect(async () => {
    const requestId = randomUUID();
    operator.emit('control:request', { droneId, requestId });
    await waitFor(() => session()?.requestId === requestId && session()?.state !== 'requesting');
    expect(session()?.state).toBe('active');
  }).toPass({ intervals: [1_000] });
  await expect(headline).toHaveText(`${MARKUP_NAME} is flying`);
  await page.getByText('Rehearse a fault').click();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Reclaim' }).click();
  await expect(headline).toHaveText('The aircraft is yours again');
  await expect(page.getByRole('status')).toContainText(`You reclaimed it from ${MARKUP_NAME}`);
  await operator.next('control:state', { endReason: 'reclaimed' });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Low-battery return' }).click();
  await expect(headline).toHaveText('The aircraft is flying itself');
  await expectAccessible(page);

  await simulator.dispose();
  await expect(headline).toHaveText('No report');
});
