import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ProtocolRow } from '../protocols/protocol-row';
import { ProtocolPages } from './protocol-pages';

export function ProtocolPicker({ onPick }: { onPick: (number: string) => void }): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const pick = (number: string): void => {
    onPick(number);
    setOpen(false);
  };
  return (
    <>
      <Button
        variant="tinted"
        icon={ClipboardList}
        label={t`Choose from my protocols`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t`Earlier protocol`} onClose={() => setOpen(false)}>
          <ProtocolPages whyEmpty={t`If you got one by phone or in person, type its number.`}>
            {(protocol) => (
              <ProtocolRow protocol={protocol} onPress={() => pick(protocol.number)} />
            )}
          </ProtocolPages>
        </Sheet>
      )}
    </>
  );
}
