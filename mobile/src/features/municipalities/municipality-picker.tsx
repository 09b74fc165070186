import { useLingui } from '@lingui/react/macro';
import type { Municipality } from '@minha-luz/core/profile';
import { createNameSearch } from '@minha-luz/core/rules/name-search';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { useProfile } from '../../runtime/runtime';
import { Rows } from '../../ui/card';
import { TextBox } from '../../ui/form/text-box';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface MunicipalitySearchProps {
  onPick: (municipality: Municipality) => void;
  /** A choice that is not a municipality, offered first until something is typed. */
  children?: ReactElement;
}

/** The content of a tall sheet. */
export function MunicipalitySearch({ onPick, children }: MunicipalitySearchProps): ReactNode {
  const { t } = useLingui();
  const { municipalities, name: distributor } = useProfile();
  const search = useMemo(
    () => createNameSearch(municipalities, ({ name }) => name),
    [municipalities],
  );
  const [typed, setTyped] = useState('');

  return (
    <>
      <TextBox
        kind="search"
        autoFocus
        label={t`Search by name`}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={search(typed)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        renderItem={({ item }) => <Row title={item.name} onPress={() => onPick(item)} />}
        ListHeaderComponent={typed === '' ? children : undefined}
        ListEmptyComponent={
          <Text colour="muted">{t`${distributor} serves no municipality by that name.`}</Text>
        }
      />
    </>
  );
}

export function MunicipalitySheet({
  onPick,
  onClose,
  children,
}: MunicipalitySearchProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const pick = (municipality: Municipality): void => {
    onPick(municipality);
    onClose();
  };
  return (
    <Sheet tall title={t`Choose a municipality`} onClose={onClose}>
      <MunicipalitySearch onPick={pick}>{children}</MunicipalitySearch>
    </Sheet>
  );
}

interface MunicipalityPickerProps {
  value: Municipality | undefined;
  onChange: (municipality: Municipality) => void;
}

/** Works from the list that the app is built with, so it needs no connection. */
export function MunicipalityPicker({ value, onChange }: MunicipalityPickerProps): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Rows>
        <Row
          icon={MapPin}
          title={value?.name ?? t`Choose a municipality`}
          detail={value && t`Change municipality`}
          onPress={() => setOpen(true)}
        />
      </Rows>
      {open && <MunicipalitySheet onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
