import type { NoticeData } from '@minha-luz/core/api/notices';
import { screenOfNotice } from '@minha-luz/core/rules/notice-screen';
import { router } from 'expo-router';

import { useChooseUnit } from '../units/current-unit';

/** Goes to a notice's screen, with the unit that it is about as the current one. */
export function useOpenNotice(): (notice: NoticeData) => void {
  const chooseUnit = useChooseUnit();
  return (notice) => {
    if (notice.unitId && !notice.elsewhere) chooseUnit(notice.unitId);
    router.navigate(screenOfNotice(notice));
  };
}
