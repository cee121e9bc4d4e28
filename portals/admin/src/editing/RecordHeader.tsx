import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { Button } from '@mui/material';
import { getRecordTitle, type ContentKind } from '@rambla/core';
import type { ReactElement } from 'react';
import { createSearchParams, Link, useLocation } from 'react-router';
import { getRecordPath, type RecordOf } from '../api/records';
import { PageHeader } from '../components/PageHeader';
import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { DeleteButton } from './DeleteButton';
import { DraftChip } from './DraftChip';

interface RecordHeaderProps {
  definition: { kind: ContentKind; noun: string; hasDrafts: boolean; deletionNotice: string };
  record: RecordOf | undefined;
  isDraft: boolean;
}

export function RecordHeader(props: Readonly<RecordHeaderProps>): ReactElement {
  const { definition, record, isDraft } = props;
  const { kind, noun, hasDrafts, deletionNotice } = definition;
  const formatInstant = useInstantFormatter();
  const { listSearch = '', venueId } = useLocation().state ?? {};
  const backLink = venueId
    ? { path: getRecordPath('venues', venueId), label: 'Back to the venue' }
    : { path: `/${kind}${listSearch}`, label: `Back to ${kind}` };

  if (!record) return <PageHeader title={`New ${noun}`} backLink={backLink} />;
  return (
    <PageHeader
      title={getRecordTitle(record.data)}
      subtitle={`Last changed ${formatInstant(record.updatedAt)} by ${record.updatedBy}`}
      badge={hasDrafts && !record.isDeleted && <DraftChip isDraft={isDraft} />}
      backLink={backLink}
      actions={
        <>
          <Button
            component={Link}
            to={`/history?${createSearchParams({ kind, recordId: record.id })}`}
            startIcon={<HistoryIcon />}
          >
            History
          </Button>
          {!record.isDeleted && (
            <DeleteButton
              kind={kind}
              record={record}
              notice={deletionNotice}
              returnPath={backLink.path}
            />
          )}
        </>
      }
    />
  );
}
