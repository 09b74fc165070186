import { router } from 'expo-router';

import { usePreference, useRuntime } from '../../runtime/runtime';
import { CHOSEN_MUNICIPALITY } from '../municipalities/chosen-municipality';
import { VISITING } from '../welcome/visiting';

/** Signs out, and leaves the device at Welcome for whoever comes next. */
export function useLeave(): () => void {
  const { sessions } = useRuntime();
  const [, setVisiting] = usePreference(VISITING);
  const [, setMunicipality] = usePreference(CHOSEN_MUNICIPALITY);
  return () => {
    setMunicipality(null);
    setVisiting(false);
    router.dismissTo('/');
    void sessions.signOut();
  };
}
