import CheckIcon from '@mui/icons-material/CheckRounded';
import ExpandIcon from '@mui/icons-material/ExpandMoreRounded';
import { ButtonBase, Menu, MenuItem } from '@mui/material';
import type { CityTime } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { saveRecord, type RecordOf } from '../../api/records';
import { StatusChip } from '../../components/StatusChip';
import { useSnackbar } from '../../hooks/useSnackbar';
import { describeCurrentStatus } from './currentStatus';
import { createOverrideFields, getActiveOverride } from './statusOverride';
import { OVERRIDE_LABELS, type StatusOverride } from './venueLabels';

interface TodayMenuProps {
  record: RecordOf<'venues'>;
  cityTime: CityTime;
}

/** Shows a venue's current status, and overrides it for today without opening the editor. */
export const TodayMenu = memo(function TodayMenu({
  record,
  cityTime,
}: Readonly<TodayMenuProps>): ReactElement {
  const { id, revision, data: venue } = record;
  const [anchor, setAnchor] = useState<HTMLElement>();
  const showSnackbar = useSnackbar();
  const activeOverride = getActiveOverride(venue, cityTime.date);
  const { label, tone } = describeCurrentStatus(venue, cityTime);

  const { mutate } = useMutation({
    mutationFn: (override: StatusOverride) =>
      saveRecord('venues', id, {
        baseRevision: revision,
        data: { ...venue, ...createOverrideFields(override, cityTime.date) },
      }),
    onSuccess: (_, override) =>
      showSnackbar(`${venue.name}: ${OVERRIDE_LABELS[override].toLowerCase()}.`),
    onError: (error) => showSnackbar(`Not saved. ${error.message}`),
  });

  return (
    // The row opens the venue when it is clicked.
    <span onClick={(event) => event.stopPropagation()}>
      <ButtonBase
        aria-haspopup="menu"
        aria-label={`${label}: change today’s status of ${venue.name}`}
        onClick={({ currentTarget }) => setAnchor(currentTarget)}
        sx={{ py: 0.5, borderRadius: 1, font: 'inherit', '& *': { cursor: 'inherit' } }}
      >
        <StatusChip label={label} tone={tone} />
        <ExpandIcon fontSize="small" color="action" />
      </ButtonBase>
      {anchor && (
        <Menu open anchorEl={anchor} onClose={() => setAnchor(undefined)}>
          {(Object.keys(OVERRIDE_LABELS) as StatusOverride[]).map((override) => (
            <MenuItem
              key={override}
              selected={override === activeOverride}
              onClick={() => {
                setAnchor(undefined);
                mutate(override);
              }}
            >
              <CheckIcon
                fontSize="small"
                color="primary"
                titleAccess="Current:"
                sx={{ mr: 1, visibility: override === activeOverride ? 'visible' : 'hidden' }}
              />
              {OVERRIDE_LABELS[override]}
            </MenuItem>
          ))}
        </Menu>
      )}
    </span>
  );
});
