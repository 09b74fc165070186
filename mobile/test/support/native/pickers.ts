// The camera, the gallery, the image editor and the document picker. A test says what they give.

const mockPickers = { cameraAllowed: true, photo: null, document: null };

export { mockPickers as pickers };

const mockResult = (asset) => ({ canceled: !asset, assets: asset && [asset] });

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockPickers.cameraAllowed }),
  async launchCameraAsync() {
    if (!mockPickers.cameraAllowed) throw new Error('Missing camera permission');
    return mockResult(mockPickers.photo);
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
      const saveAsync = async () => ({
        base64: Buffer.from(`\xff\xd8\xff\xe0 ${width}x${height}`, 'latin1').toString('base64'),
      });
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
  Object.assign(mockPickers, { cameraAllowed: true, photo: null, document: null });
});
