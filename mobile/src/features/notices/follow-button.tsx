import { useLingui } from '@lingui/react/macro';
import { MAX_FOLLOWED_SHUTDOWNS, tooManyFollowed } from '@minha-luz/core/api/notices';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useFollow, useFollowed } from '../../api/notices';
import { useOnline } from '../../device/connection';
import { useSession } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { useFailureText } from '../../ui/failure';
import { useToast } from '../../ui/toast';
import { usePermission } from './use-permission';

export function FollowButton({ shutdownId }: { shutdownId: string }): ReactNode {
  const { t } = useLingui();
  const { token } = useSession();
  const { ask } = usePermission();
  const online = useOnline();
  const toast = useToast();
  const failureText = useFailureText();
  const follow = useFollow(shutdownId);
  const following = useFollowed().data?.shutdownIds.includes(shutdownId) ?? false;

  function toggle(): void {
    if (!token) {
      router.push({ pathname: '/sign-in', params: { next: `/shutdowns/${shutdownId}` } });
      return;
    }
    // Before the call, since a browser asks only in direct answer to a tap.
    if (!following) ask();
    const tooMany = t`You can follow up to ${MAX_FOLLOWED_SHUTDOWNS} shutdowns at a time.`;
    follow.mutate(!following, {
      onSuccess: () =>
        toast(following ? t`You no longer follow this` : t`We will tell you of any news`),
      onError: (error) => toast(tooManyFollowed.matches(error) ? tooMany : failureText(error)),
    });
  }

  return (
    <Button
      variant="tinted"
      icon={following ? BellRing : Bell}
      label={following ? t`Following` : t`Follow`}
      busy={follow.isPending}
      disabled={!online}
      onPress={toggle}
    />
  );
}
