import { useLingui } from '@lingui/react/macro';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import { briefAreas, isOver } from '@minha-luz/core/rules/shutdowns';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useShutdownWords } from './shutdown-words';

function AllAreas({ areas }: Pick<Shutdown, 'areas'>): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="plain" label={t`See the whole area`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t`Area`} onClose={() => setOpen(false)}>
          <Text>{areas.join('\n')}</Text>
        </Sheet>
      )}
    </>
  );
}

export function ShutdownFacts({ shutdown }: { shutdown: Shutdown }): ReactNode {
  const { t } = useLingui();
  const words = useShutdownWords();
  const { kind, status, cause, areas, unitsOut } = shutdown;
  const noCause = kind === 'emergency' && !isOver(shutdown) ? t`Being looked into` : t`Not stated`;
  return (
    <Rows>
      <Row title={t`Cause`} value={cause?.length ? cause : noCause} />
      <Row title={t`Area`} value={words.areas(shutdown)} />
      {briefAreas(shutdown).others > 0 && <AllAreas areas={areas} />}
      {unitsOut > 0 && (
        <Row
          title={status === 'active' ? t`Units without power` : t`Units in the area`}
          value={formatInteger(unitsOut)}
        />
      )}
    </Rows>
  );
}
