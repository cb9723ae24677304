import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ServerAddress } from '../../components/shell/ServerAddress';

test('Given an Android release build, when a plain http address is typed, then it says that https is needed', async () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  const onSave = jest.fn();
  render(<ServerAddress value={null} onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://192.168.1.5:3000');
  await userEvent.press(screen.getByRole('button', { name: 'Use this server' }));
  release.restore();

  expect(screen.getByText('This app needs an address that starts with https://.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});
