import type { SvgIconComponent } from '@mui/icons-material';
import { normalizeSearchText } from '@rambla/core';
import type { ReactElement } from 'react';
import { useRecordList, type RecordOf } from '../api/records';
import { FilterTabs } from '../components/FilterTabs';
import { DataTable } from '../components/table/DataTable';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';
import { QueryGate } from '../components/QueryGate';
import { SearchField } from '../components/SearchField';
import { useUrlFilters } from '../hooks/useUrlFilters';
import type { RecordTable } from './createRecordTable';
import { AddButton, NoMatchesState, useRecordOpener } from './listParts';

export interface StatusFilter<Row> {
  label: string;
  matches(row: Row): boolean;
}

interface RecordListPageProps<Row extends RecordOf> {
  kind: 'offers' | 'trails' | 'hunts';
  title: string;
  subtitle: string;
  addLabel: string;
  table: RecordTable<Row>;
  /** By the value of the `status` query parameter. */
  statusFilters: Record<string, StatusFilter<Row>>;
  getSearchText(row: Row): string;
  emptyState: { Icon: SvgIconComponent; description: string };
}

export const DRAFT_FILTERS: Record<string, StatusFilter<RecordOf>> = {
  published: { label: 'Published', matches: ({ isDraft }) => !isDraft },
  draft: { label: 'Drafts', matches: ({ isDraft }) => isDraft },
};

/** Lists a kind that has few enough records to filter in the browser, latest change first. */
export function RecordListPage<Row extends RecordOf>(
  props: Readonly<RecordListPageProps<Row>>,
): ReactElement {
  const { kind, title, subtitle, addLabel, table, statusFilters, getSearchText, emptyState } =
    props;
  const [{ search = '', status }, updateFilters] = useUrlFilters();
  const query = useRecordList<Row>(kind);
  const openRecord = useRecordOpener(kind);
  const filterEntries = Object.entries(statusFilters);
  const statusFilter = filterEntries.find(([key]) => key === status)?.[1];

  function selectRows(rows: Row[]): Row[] {
    const searchText = normalizeSearchText(search);
    return rows
      .filter((row) => statusFilter?.matches(row) ?? true)
      .filter((row) => normalizeSearchText(getSearchText(row)).includes(searchText))
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  }

  const addButton = <AddButton kind={kind} label={addLabel} />;
  const toolbar = (
    <>
      <SearchField
        label={`Search ${kind}`}
        value={search}
        onChange={(text) => updateFilters({ search: text })}
      />
      <FilterTabs
        label="Status"
        allLabel={`All ${kind}`}
        options={Object.fromEntries(filterEntries.map(([key, { label }]) => [key, label]))}
        value={statusFilter && status}
        onChange={(value) => updateFilters({ status: value })}
      />
    </>
  );

  return (
    <>
      <PageHeader title={title} subtitle={subtitle} actions={addButton} />
      <QueryGate query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState {...emptyState} title={`No ${kind} yet`} action={addButton} />
          ) : (
            <DataTable
              label={title}
              toolbar={toolbar}
              emptyState={<NoMatchesState kind={kind} />}
              {...table}
              rows={selectRows(rows)}
              onRowOpen={openRecord}
            />
          )
        }
      </QueryGate>
    </>
  );
}
