import { join } from 'node:path';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { engine } from '../../hooks/engine';
import { createApi } from '../../proxies/api.proxy.js';
import { createStandIn } from '../offline/support/stand-in.js';

jest.mock('../../proxies/api.proxy.js', () => ({ createApi: jest.fn() }));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

afterEach(() => act(() => engine.setForeground(false)));

test('Given a newly installed app, when it is pointed at a server, then a user can sign in and add a variety', async () => {
  const server = createStandIn();
  createApi.mockReturnValue(server);
  renderRouter(join(__dirname, '../../app'));

  await type('Server address', 'farm.example.com/');
  await press('Use this server');
  await screen.findByRole('button', { name: 'https://farm.example.com' });
  await type('Email', 'admin@example.com');
  await type('Password', 'long enough');
  await press('Sign in');

  await press('Set-up');
  await press(/^Varieties/);
  await press('Add variety');
  await type('Name', ' Rhodos ');
  await press('Back');
  await press('Keep editing');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Rhodos' })).toBeOnTheScreen();
  expect(createApi).toHaveBeenCalledWith({ serverUrl: 'https://farm.example.com' });
  expect((await server.list('varieties')).data).toMatchObject([{ name: 'Rhodos' }]);
});
