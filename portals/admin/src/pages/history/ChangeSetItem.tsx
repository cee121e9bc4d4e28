import FileIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import type { ChangeSet } from '@rambla/core';
import { useState, type ReactElement } from 'react';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { toRem } from '../../theme/units';
import { HistoryEntryRow } from './HistoryEntryRow';
import { useLaterEntries, type HistoryFilter } from './useHistory';

interface ChangeSetItemProps {
  changeSet: ChangeSet;
  filter: HistoryFilter;
}

export function ChangeSetItem({ changeSet, filter }: Readonly<ChangeSetItemProps>): ReactElement {
  const { author, createdAt, fileName, entryCount } = changeSet;
  const formatInstant = useInstantFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const laterEntries = useLaterEntries(changeSet, filter, isExpanded);

  const entries = [...changeSet.entries, ...((isExpanded && laterEntries.data) || [])];
  const remainingCount = entryCount - entries.length;

  return (
    <Stack component="li" direction={{ md: 'row' }} sx={{ gap: '8px 16px', py: 2 }}>
      <Box sx={{ width: { md: toRem(190) }, flexShrink: 0, overflowWrap: 'anywhere' }}>
        <Typography component="time" dateTime={createdAt} variant="subtitle1">
          {formatInstant(createdAt, 'HH:mm')}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {author}
        </Typography>
      </Box>
      <Stack sx={{ flex: 1, minWidth: 0, gap: 1.25 }}>
        {fileName && (
          <Stack direction="row" sx={{ alignItems: 'center', gap: 1 }}>
            <FileIcon fontSize="small" color="action" />
            <Typography variant="subtitle1" sx={{ overflowWrap: 'anywhere' }}>
              Imported {fileName}
            </Typography>
          </Stack>
        )}
        {entries.map((entry) => (
          <HistoryEntryRow key={entry.position} entry={entry} />
        ))}
        {laterEntries.error && <Alert severity="error">{laterEntries.error.message}</Alert>}
        {remainingCount > 0 && (
          <Button
            size="small"
            loading={laterEntries.isFetching}
            onClick={() => (isExpanded ? laterEntries.fetchNextPage() : setIsExpanded(true))}
            sx={{ alignSelf: 'flex-start', ml: -1.5 }}
          >
            Show more ({remainingCount.toLocaleString('en-GB')})
          </Button>
        )}
      </Stack>
    </Stack>
  );
}
