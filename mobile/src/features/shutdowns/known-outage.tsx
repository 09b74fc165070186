import type { HomeUnit } from '@minha-luz/core/api/home';
import type { ReactNode } from 'react';

export function KnownOutage({ unit }: { unit: HomeUnit }): ReactNode {
  // Not built yet.
  return unit.id && null;
}
