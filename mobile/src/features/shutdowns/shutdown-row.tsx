import { municipalityName } from '@minha-luz/core/profile';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useProfile } from '../../runtime/runtime';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ShutdownBadges } from './shutdown-badges';
import { useCountUnits, useShutdownWords } from './shutdown-words';

interface ShutdownRowProps {
  shutdown: Shutdown;
  affected?: number;
}

/** A refresh keeps the records that did not change, so of hundreds of rows it redraws a few. */
export const ShutdownRow = memo(function ShutdownRow({
  shutdown,
  affected,
}: ShutdownRowProps): ReactNode {
  const { id, status, municipalityId, unitsOut } = shutdown;
  const words = useShutdownWords();
  const countUnits = useCountUnits();
  const municipality = municipalityName(useProfile(), municipalityId);
  return (
    <Rows>
      <Row
        title={words.areas(shutdown)}
        detail={unitsOut > 0 ? `${municipality} · ${countUnits(unitsOut)}` : municipality}
        onPress={() => router.push(`/shutdowns/${id}`)}
      >
        <Text variant="caption" colour="text">
          {words.span(shutdown)}
        </Text>
        <ShutdownBadges status={status} affected={affected} />
      </Row>
    </Rows>
  );
});
