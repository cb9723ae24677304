import { render, screen, userEvent } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { PhotoInput } from '../../components/scouting/PhotoInput';
import { Providers } from '../../components/shell/Providers';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/camera.jpg', width: 0, height: 0 }] };

/** As the library does: `resize` keeps the ratio when given one side. The saved file is named after what it holds. */
function decodesAs({ width, height }) {
  let scale = 1;
  const context = {
    release() {},
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => ({ uri: `file:///cache/${size.width}x${size.height}.${format}` });
      return { ...size, saveAsync, release() {} };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

async function press(name) {
  const onChange = jest.fn();
  render(<PhotoInput label="Photo" value="" onChange={onChange} look={{ saved: {} }} />, { wrapper: Providers });
  await userEvent.press(screen.getByRole('button', { name }));
  return onChange;
}

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED);
  launchImageLibraryAsync.mockResolvedValue(PICKED);
});

test.each([
  [4000, 3000, '1280x960'],
  [3000, 4000, '960x1280'],
  [640, 480, '640x480'],
])('Given a %i by %i picture, when it is taken, then the form gets a JPEG of %s', async (width, height, size) => {
  decodesAs({ width, height });

  expect(await press('Take photo')).toHaveBeenCalledWith(`file:///cache/${size}.jpeg`);
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/camera.jpg');
});

test('Given a denied camera, when a photo is asked for, then the form is left as it is and says to save without', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await press('Take photo')).not.toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/The camera is not allowed. Save without a photo/)).toBeOnTheScreen();
});

test('Given an open camera, when the user backs out, then nothing changes and nothing is said', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await press('Take photo')).not.toHaveBeenCalled();
  expect(screen.queryByText(/gave no photo/)).toBeNull();
});

test('Given a file that cannot be decoded, when it is chosen, then it is refused without asking for the camera', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Could not load')) });

  expect(await press('Choose photo')).not.toHaveBeenCalled();
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/That gave no photo/)).toBeOnTheScreen();
});
