import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// The cache keeps a finished write for five minutes, and Jest would wait that long to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// A real server's answers arrive at any moment, between a test's steps too.
notifyManager.setNotifyFunction((notify) => void act(() => notify()));
