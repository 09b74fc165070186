import { useLingui } from '@lingui/react/macro';
import { RequestType } from '@minha-luz/core/utility/requests';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';

import { type ProtocolFilter, useProtocols } from '../../api/protocols';
import { IconButton } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Choices } from '../../ui/form/choice-field';
import { Loaded } from '../../ui/loaded';
import { ListScreen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Tabs } from '../../ui/tabs';
import { ProtocolRow } from './protocol-row';
import { TYPE_NAMES } from './protocol-words';
import { loadMore } from '../../api/use-paged-query';

function TypeFilter({
  type,
  onChange,
}: {
  type?: RequestType;
  onChange: (type?: RequestType) => void;
}): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const options = [
    { value: undefined, label: t`All requests` },
    ...RequestType.options.map((value) => ({ value, label: t(TYPE_NAMES[value]) })),
  ];
  const choose = (chosen?: RequestType): void => {
    onChange(chosen);
    setOpen(false);
  };
  return (
    <>
      <IconButton
        label={t`Filter`}
        icon={ListFilter}
        colour="brand"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t`Filter`} onClose={() => setOpen(false)}>
          <Choices label={t`Type of request`} options={options} value={type} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

export function ProtocolsScreen(): ReactNode {
  const { t } = useLingui();
  const [type, setType] = useState<RequestType>();
  const [stage, setStage] = useState<ProtocolFilter['stage']>();
  const protocols = useProtocols({ type, stage });
  const stages = [
    { value: undefined, label: t({ message: 'All', context: 'protocols' }) },
    { value: 'open', label: t({ message: 'Under way', context: 'protocols' }) },
    { value: 'closed', label: t({ message: 'Closed', context: 'protocols' }) },
  ] as const;
  const whyEmpty =
    (type ?? stage)
      ? t`None matches this filter.`
      : t`Each request you make gets a protocol, which you can follow here.`;

  return (
    <ListScreen
      topLevel
      title={t`Protocols`}
      subtitle={type && t(TYPE_NAMES[type])}
      action={<TypeFilter type={type} onChange={setType} />}
      items={protocols.data ?? []}
      keyOf={({ number }) => number}
      renderItem={(protocol) => (
        <Rows>
          <ProtocolRow protocol={protocol} />
        </Rows>
      )}
      onEndReached={() => loadMore(protocols)}
    >
      <Tabs label={t`Status`} options={stages} value={stage} onChange={setStage} />
      <Loaded query={protocols}>
        {({ length }) =>
          length === 0 && (
            <EmptyState icon={ClipboardList} title={t`No protocols`} detail={whyEmpty} />
          )
        }
      </Loaded>
    </ListScreen>
  );
}
