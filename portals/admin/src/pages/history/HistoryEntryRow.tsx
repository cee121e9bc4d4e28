import RestoreIcon from '@mui/icons-material/RestoreRounded';
import { Box, Button, Link, Stack, Typography } from '@mui/material';
import type { HistoryEntry } from '@rambla/core';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { getRecordPath } from '../../api/records';
import { FieldChangeList } from '../../components/FieldChangeList';
import { StatusChip } from '../../components/StatusChip';
import { toRem } from '../../theme/units';
import { ACTION_CHIPS, KIND_LABELS } from './historyLabels';
import { useRestore } from './useHistory';

export function HistoryEntryRow({ entry }: Readonly<{ entry: HistoryEntry }>): ReactElement {
  const { kind, recordId, title, action, fieldChanges, isDeleted, canRestore } = entry;
  const restore = useRestore(entry);
  return (
    <Stack direction={{ sm: 'row' }} sx={{ alignItems: 'flex-start', gap: '4px 12px' }}>
      <Box sx={{ width: { sm: toRem(104) }, flexShrink: 0 }}>
        <StatusChip {...ACTION_CHIPS[action]} />
      </Box>
      <Stack sx={{ flex: 1, minWidth: 0, gap: 0.75, pt: 0.125 }}>
        <Typography variant="subtitle1" sx={{ overflowWrap: 'anywhere' }}>
          {isDeleted ? (
            title
          ) : (
            <Link component={RouterLink} to={getRecordPath(kind, recordId)}>
              {title}
            </Link>
          )}
          <Typography component="span" variant="body2" color="textSecondary" sx={{ ml: 1 }}>
            {KIND_LABELS[kind].singular}
          </Typography>
        </Typography>
        {fieldChanges.length > 0 && <FieldChangeList changes={fieldChanges} />}
      </Stack>
      {canRestore && (
        <Button
          size="small"
          variant="outlined"
          startIcon={<RestoreIcon />}
          aria-label={`Restore ${title}`}
          loading={restore.isPending}
          onClick={() => restore.mutate()}
        >
          Restore
        </Button>
      )}
    </Stack>
  );
}
