const mockAskForCamera = jest.fn();
export const askForCamera = mockAskForCamera;

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: () => [null, mockAskForCamera],
}));
