import { disk as mockDisk } from './storage';

// The camera, the gallery, the image editor and the document picker. A test says what they give.

const mockPickers = {};

export { mockPickers as pickers };

const mockResult = (asset) => ({ canceled: !asset, assets: asset && [asset] });

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPickers.cameraAllowed }),
  async launchCameraAsync() {
    if (!mockPickers.cameraAllowed) throw new Error('Missing camera permission');
    if (mockPickers.photo) mockDisk.files.set(mockPickers.photo.uri, 'pixels');
    if (!mockPickers.closesApp) return mockResult(mockPickers.photo);
    mockPickers.pending = mockResult(mockPickers.photo);
    return new Promise(() => undefined);
  },
  async getPendingResultAsync() {
    const { pending } = mockPickers;
    mockPickers.pending = null;
    return pending;
  },
  launchImageLibraryAsync: async () => mockResult(mockPickers.photo),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => mockResult(mockPickers.document),
}));

// What it saves begins like a JPEG, and then holds its size as text.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let { width, height } = mockPickers.photo;
      const saveAsync = async () => {
        const uri = 'file:///cache/shrunk.jpg';
        const content = Buffer.from(`\xff\xd8\xff\xe0 ${width}x${height}`, 'latin1');
        mockDisk.files.set(uri, content);
        return { uri, base64: content.toString('base64') };
      };
      return {
        resize(size) {
          [width, height] = [size.width, Math.round((height * size.width) / width)];
        },
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    },
  },
}));

beforeEach(() => {
  Object.assign(mockPickers, {
    cameraAllowed: true,
    photo: null,
    document: null,
    /** As Android may, to make room for the camera. The photo is then `pending`. */
    closesApp: false,
    pending: null,
  });
});
