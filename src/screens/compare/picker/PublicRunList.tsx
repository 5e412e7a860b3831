import type { ReactElement, ReactNode } from 'react';

import type { RunListProps } from '../comparedRun';
import { formatRunFigure } from './formatRunFigure';
import type { PublicRun } from '../../../api/types';
import { RemoteList } from '../../../components/RemoteList';
import { PublicRunRow } from '../../../components/run/PublicRunRow';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { useUnits } from '../../../hooks/useSettings';

interface PublicRunListProps<Item> extends RunListProps {
  query: PagedQuery<Item>;
  getRun: (item: Item) => PublicRun;
  emptyState: ReactElement;
  header?: ReactNode;
}

function filterItems<Item>(
  query: PagedQuery<Item>,
  predicate: (item: Item) => boolean,
): PagedQuery<Item> {
  if (query.data === undefined) return query;
  return { ...query, data: { ...query.data, items: query.data.items.filter(predicate) } };
}

/** The public runs of `query`, apart from the base run's own upload. */
export function PublicRunList<Item>({
  base,
  onSelect,
  query,
  getRun,
  ...listProps
}: PublicRunListProps<Item>): ReactElement {
  const units = useUnits();
  return (
    <RemoteList
      {...listProps}
      query={filterItems(query, (item) => getRun(item).remoteId !== base.remoteId)}
      getKey={(item) => getRun(item).remoteId}
      renderItem={(item) => {
        const run = getRun(item);
        return (
          <PublicRunRow
            run={run}
            figure={formatRunFigure(run, units)}
            onPress={() => onSelect({ source: 'public', remoteId: run.remoteId })}
          />
        );
      }}
    />
  );
}
