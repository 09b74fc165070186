import { useLingui } from '@lingui/react/macro';
import { createNameSearch } from '@minha-luz/core/rules/name-search';
import Plug from 'lucide-react-native/icons/plug';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Rows } from '../../ui/card';
import { TextBox } from '../../ui/form/text-box';
import { Row } from '../../ui/row';
import type { Draft } from './appliance-form';
import { PRESETS } from './presets';
import { useUsageText } from './usage-text';

export function PresetList({ onPick }: { onPick: (draft: Draft) => void }): ReactNode {
  const { t } = useLingui();
  const describe = useUsageText();
  const [typed, setTyped] = useState('');
  const found = createNameSearch(PRESETS, ({ name }) => t(name))(typed);

  return (
    <>
      <TextBox
        kind="search"
        label={t`Search for an appliance`}
        value={typed}
        onChangeText={setTyped}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Rows>
          <Row
            icon={Plug}
            tone="muted"
            title={t`Custom appliance`}
            detail={t`Type its power and use`}
            onPress={() => onPick({ name: typed.trim() })}
          />
          {found.map(({ id, name, icon, watts, hoursPerDay, daysPerMonth }) => {
            const draft = { presetId: id, name: t(name), watts, hoursPerDay, daysPerMonth };
            return (
              <Row
                key={id}
                icon={icon}
                title={draft.name}
                detail={describe(draft)}
                onPress={() => onPick(draft)}
              />
            );
          })}
        </Rows>
      </ScrollView>
    </>
  );
}
