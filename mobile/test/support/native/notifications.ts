// The phone's notification centre and its scheduler of background tasks.

const mockSystem = {};

export { mockSystem as system };

beforeEach(() => {
  Object.assign(mockSystem, {
    /** `undetermined` until the app asks, when it becomes `answer`. */
    permission: 'undetermined',
    answer: 'granted',
    /** What is on show, by identifier. */
    tray: new Map(),
    /** The title of every notification that was raised, and of those that made a sound. */
    raised: [],
    sounded: [],
    /** The title of a notification that the system fails to raise. */
    failing: null,
    channels: new Map(),
    /** Decides how a notification shows while the app is open. */
    handler: null,
    lastResponse: null,
    tapListeners: new Set(),
    definedTasks: new Map(),
    scheduledTasks: new Set(),
  });
});

jest.mock('expo-notifications', () => {
  const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
  const getPermissionsAsync = async () => ({
    granted: mockSystem.permission === 'granted',
    canAskAgain: mockSystem.permission !== 'denied',
  });

  /** Android takes the sound from the channel, and iOS from the notification. */
  function hasSound({ content, trigger }) {
    if (jest.requireActual('react-native').Platform.OS === 'ios') return Boolean(content.sound);
    const { importance = AndroidImportance.HIGH } =
      mockSystem.channels.get(trigger?.channelId) ?? {};
    return importance >= AndroidImportance.DEFAULT;
  }

  return {
    AndroidImportance,
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (mockSystem.permission === 'undetermined') mockSystem.permission = mockSystem.answer;
      return getPermissionsAsync();
    },
    setNotificationHandler: (handler) => (mockSystem.handler = handler),
    setNotificationChannelAsync: async (id, channel) => mockSystem.channels.set(id, channel),
    async scheduleNotificationAsync(request) {
      if (mockSystem.permission !== 'granted') return;
      if (request.content.title === mockSystem.failing) throw new Error('Failed to schedule');
      const behaviour = await mockSystem.handler?.handleNotification({ request });
      mockSystem.tray.set(request.identifier, request);
      mockSystem.raised.push(request.content.title);
      if (hasSound(request) && behaviour?.shouldPlaySound !== false) {
        mockSystem.sounded.push(request.content.title);
      }
    },
    dismissNotificationAsync: async (identifier) => void mockSystem.tray.delete(identifier),
    dismissAllNotificationsAsync: async () => mockSystem.tray.clear(),
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      mockSystem.tapListeners.add(listener);
      return { remove: () => mockSystem.tapListeners.delete(listener) };
    },
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockSystem.definedTasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => void mockSystem.scheduledTasks.add(name),
  unregisterTaskAsync: async (name) => void mockSystem.scheduledTasks.delete(name),
}));

/** Taps the newest notification. A closed app finds the response when it starts. */
export async function tapNotification() {
  const request = [...mockSystem.tray.values()].at(-1);
  const response = { notification: { request } };
  mockSystem.tray.delete(request.identifier);
  mockSystem.lastResponse = response;
  mockSystem.tapListeners.forEach((listener) => listener(response));
  return response;
}

/** As the system does for a closed app, in which no notification handler is set. */
export async function runBackgroundTasks() {
  mockSystem.handler = null;
  for (const name of mockSystem.scheduledTasks) await mockSystem.definedTasks.get(name)();
}
