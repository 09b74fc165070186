import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Area } from './use-area';

/** A header's button that says whose data the map is drawn from. */
export function MapCredit({ area }: { area: Area }): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const title = t`Map sources`;
  return (
    <>
      <IconButton label={title} icon={Info} colour="muted" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text>{area.credit}</Text>
        </Sheet>
      )}
    </>
  );
}
