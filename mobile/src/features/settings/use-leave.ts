import { router } from 'expo-router';

import { usePreference, useRuntime } from '../../runtime/runtime';
import { VISITING } from '../welcome/visiting';

/** Signs out, and leaves the device at Welcome for whoever comes next. */
export function useLeave(): () => void {
  const { sessions } = useRuntime();
  const [, setVisiting] = usePreference(VISITING);
  return () => {
    setVisiting(false);
    router.dismissTo('/');
    void sessions.signOut();
  };
}
