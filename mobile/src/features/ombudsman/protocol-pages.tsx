import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import type { RequestType } from '@minha-luz/core/utility/requests';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Fragment, type ReactNode } from 'react';

import { useProtocols } from '../../api/protocols';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';

interface ProtocolPagesProps {
  type?: RequestType;
  whyEmpty: string;
  children: (protocol: Protocol) => ReactNode;
}

/** The customer's protocols, a page at a time, for a place that scrolls by itself. */
export function ProtocolPages({ type, whyEmpty, children }: ProtocolPagesProps): ReactNode {
  const { t } = useLingui();
  const query = useProtocols({ type });

  function renderPages(protocols: Protocol[]): ReactNode {
    if (protocols.length === 0) {
      return <EmptyState icon={ClipboardList} title={t`No protocols`} detail={whyEmpty} />;
    }
    return (
      <>
        <Rows>
          {protocols.map((protocol) => (
            <Fragment key={protocol.number}>{children(protocol)}</Fragment>
          ))}
        </Rows>
        {query.hasNextPage && (
          <Button
            variant="tinted"
            label={t`Show older ones`}
            busy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </>
    );
  }
  return <Loaded query={query}>{renderPages}</Loaded>;
}
