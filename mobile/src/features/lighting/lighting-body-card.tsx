import { useLingui } from '@lingui/react/macro';
import type { LightingBody } from '@minha-luz/core/api/reference-data';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Badge } from '../../ui/badge';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { CallButton } from '../../ui/call-button';

export function LightingBodyCard({ kind, name, phone, website }: LightingBody): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const open = (address: string): void => {
    Linking.openURL(address).catch(() => toast(t`Could not open ${address}`));
  };

  return (
    <Card>
      {kind === 'utility' ? (
        <Badge tone="brand" icon={Zap} label={t`The utility is responsible`} />
      ) : (
        <Badge tone="brand" icon={Landmark} label={t`The city hall is responsible`} />
      )}
      <Text variant="title" aria-level={2}>
        {name}
      </Text>
      <Text colour="muted">{t`For a street light that is out, flickering or on by day.`}</Text>
      <ButtonRow>
        {phone !== null && <CallButton phone={phone} />}
        {website !== null && (
          <Button
            icon={ExternalLink}
            variant={phone === null ? 'primary' : 'tinted'}
            label={t`Open website`}
            onPress={() => open(website)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
