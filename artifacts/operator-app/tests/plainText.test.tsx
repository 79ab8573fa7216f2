import { screen } from '@testing-library/react-native';
import { launch } from './support/app';
import { phone } from './support/phone';

test('a build for an http:// service off loopback says so and sends nothing', async () => {
  const fetches = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network here'));
  phone.serviceUrl = 'http://drones.example.test';
  phone.keychain.set('sign-in', JSON.stringify({ accessToken: 'a', refreshToken: 'r' }));

  launch();

  expect(await screen.findByText(/must start with https:\/\//)).toBeOnTheScreen();
  expect(fetches).not.toHaveBeenCalled();
});
