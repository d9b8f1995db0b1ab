import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { choosePhotos } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

/** Has the person pick these files, and gives the app's cache folder. */
function pick(...uris) {
  const cache = new Set(uris);
  const save =
    (uri) =>
    async ({ format }) => {
      if (uri === 'broken') throw new Error('Could not decode the image');
      cache.add(`${uri}.${format}`);
      return { uri: `${uri}.${format}`, base64: `${format} of ${uri}` };
    };
  File.mockImplementation((uri) => ({ delete: () => cache.delete(uri) }));
  launchImageLibraryAsync.mockResolvedValue({
    assets: uris.map((uri) => ({ uri, width: 600, height: 400 })),
  });
  ImageManipulator.manipulate = (uri) => ({
    release() {},
    renderAsync: async () => ({ release() {}, saveAsync: save(uri) }),
  });
  return cache;
}

test('an unreadable file costs only itself, and no copy of any photo stays on the phone', async () => {
  const cache = pick('arm', 'broken', 'leg');
  expect(await choosePhotos(3)).toEqual({ photos: ['jpeg of arm', 'jpeg of leg'], leftOut: 'unreadable' });
  expect([...cache]).toEqual([]);
});

test('photos that do not fit are left out with a word on why', async () => {
  pick('arm', 'leg');
  expect(await choosePhotos(1)).toEqual({ photos: ['jpeg of arm'], leftOut: 'tooMany' });
  expect(await choosePhotos(0)).toEqual({ photos: [], leftOut: 'tooMany' });
});
