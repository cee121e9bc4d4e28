import CopyIcon from '@mui/icons-material/ContentCopyRounded';
import {
  Button,
  Checkbox,
  FormControlLabel,
  IconButton,
  Popover,
  Stack,
  Tooltip,
  Typography,
} from '@mui/material';
import { WEEK_DAYS } from '@rambla/core';
import { useState, type ReactElement } from 'react';
import { DAY_NAMES } from '../venueLabels';

const PRESETS = { Weekdays: [1, 2, 3, 4, 5], 'Every day': [...WEEK_DAYS] };

interface CopyHoursButtonProps {
  day: number;
  onCopy: (days: number[]) => void;
}

export function CopyHoursButton({ day, onCopy }: Readonly<CopyHoursButtonProps>): ReactElement {
  const [anchor, setAnchor] = useState<HTMLElement>();
  const [days, setDays] = useState<number[]>([]);
  const title = `Copy ${DAY_NAMES[day]} to`;

  function closePopover(): void {
    setAnchor(undefined);
    setDays([]);
  }

  function copyHours(): void {
    onCopy(days);
    closePopover();
  }

  return (
    <>
      <Tooltip title="Copy to other days">
        <IconButton onClick={({ currentTarget }) => setAnchor(currentTarget)}>
          <CopyIcon fontSize="small" />
        </IconButton>
      </Tooltip>
      {anchor && (
        <Popover
          open
          anchorEl={anchor}
          onClose={closePopover}
          slotProps={{ paper: { role: 'dialog', 'aria-label': title } }}
        >
          <Stack sx={{ p: 2 }}>
            <Typography variant="subtitle1">{title}</Typography>
            <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, my: 1 }}>
              {Object.entries(PRESETS).map(([label, presetDays]) => (
                <Button
                  key={label}
                  size="small"
                  variant="outlined"
                  onClick={() => setDays(presetDays)}
                >
                  {label}
                </Button>
              ))}
            </Stack>
            {WEEK_DAYS.filter((otherDay) => otherDay !== day).map((otherDay) => (
              <FormControlLabel
                key={otherDay}
                label={DAY_NAMES[otherDay]}
                control={<Checkbox size="small" />}
                checked={days.includes(otherDay)}
                onChange={(_, isChecked) =>
                  setDays(
                    isChecked
                      ? [...days, otherDay]
                      : days.filter((chosenDay) => chosenDay !== otherDay),
                  )
                }
              />
            ))}
            <Button
              variant="contained"
              disabled={days.length === 0}
              onClick={copyHours}
              sx={{ mt: 1 }}
            >
              Copy
            </Button>
          </Stack>
        </Popover>
      )}
    </>
  );
}
