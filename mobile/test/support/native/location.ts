const mockLocation = { status: 'denied', switchedOn: true, waiting: [] };

export { mockLocation as location };

/** Answers whoever asked for the position. Until then, the device has no fix. */
export function giveFix(latitude: number, longitude: number) {
  for (const resolve of mockLocation.waiting.splice(0))
    resolve({ coords: { latitude, longitude } });
}

// Only the native module is replaced: the package's own JavaScript runs.
jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: {
    requestForegroundPermissionsAsync: async () => ({
      status: mockLocation.status,
      granted: mockLocation.status === 'granted',
    }),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: () =>
      mockLocation.switchedOn
        ? new Promise((resolve) => mockLocation.waiting.push(resolve))
        : Promise.reject(new Error('Current location is unavailable')),
  },
}));

beforeEach(() => {
  Object.assign(mockLocation, { status: 'denied', switchedOn: true, waiting: [] });
});
