import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { useNotices } from '../../api/notices';
import { LANGUAGE } from '../../locales/language';
import { usePreference } from '../../runtime/runtime';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { ListScreen } from '../../ui/screen';
import { NoticeCard } from './notice-card';
import { NotificationOffer } from './notification-offer';
import { loadMore } from '../../api/use-paged-query';

export function NoticesScreen(): ReactNode {
  const { t } = useLingui();
  const [language] = usePreference(LANGUAGE);
  const notices = useNotices(language);
  const whatComes = t`News of outages, bills and your requests stays here for 30 days.`;

  return (
    <ListScreen
      title={t`Notices`}
      action={
        <IconButton
          label={t`Choose notices`}
          icon={SlidersHorizontal}
          colour="brand"
          onPress={() => router.push('/settings')}
        />
      }
      items={notices.data ?? []}
      keyOf={({ data }) => data.id}
      renderItem={(message) => <NoticeCard {...message} />}
      onEndReached={() => loadMore(notices)}
    >
      <NotificationOffer />
      <Loaded query={notices}>
        {({ length }) =>
          length === 0 && <EmptyState icon={Bell} title={t`Nothing new`} detail={whatComes} />
        }
      </Loaded>
    </ListScreen>
  );
}
