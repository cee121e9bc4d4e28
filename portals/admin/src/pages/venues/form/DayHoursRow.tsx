import AddIcon from '@mui/icons-material/AddRounded';
import { Box, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { WEEK_DAYS } from '@rambla/core';
import { useRef, type ReactElement } from 'react';
import { toRem } from '../../../theme/units';
import { DAY_NAMES } from '../venueLabels';
import { CopyHoursButton } from './CopyHoursButton';
import { TimeRangeFields } from './TimeRangeFields';
import { ALL_DAY_RANGE, suggestNextRange, type TimeRange } from './weeklyHoursEdits';

interface DayHoursRowProps {
  day: (typeof WEEK_DAYS)[number];
  ranges: readonly TimeRange[];
  emptyLabel: string;
  isInvalid: boolean;
  /** `days` defaults to this row's day. */
  onChange: (ranges: readonly TimeRange[], days?: number[]) => void;
}

const lineStyle = { display: 'flex', alignItems: 'center', minHeight: toRem(40) };

export function DayHoursRow(props: Readonly<DayHoursRowProps>): ReactElement {
  const { day, ranges, emptyLabel, isInvalid, onChange } = props;
  const dayName = DAY_NAMES[day];
  const addButtonRef = useRef<HTMLButtonElement>(null);

  function removeRange(index: number): void {
    onChange(ranges.toSpliced(index, 1));
    addButtonRef.current?.focus();
  }

  return (
    <Stack
      role="group"
      aria-label={dayName}
      direction="row"
      sx={{ alignItems: 'flex-start', flexWrap: { xs: 'wrap', sm: 'nowrap' }, py: 1 }}
    >
      <Typography
        variant="subtitle1"
        sx={{ ...lineStyle, flex: { xs: 1, sm: `0 0 ${toRem(48)}` } }}
      >
        {dayName.slice(0, 3)}
      </Typography>
      <Stack sx={{ gap: 1, flex: { xs: '1 1 100%', sm: 1 }, order: { xs: 1, sm: 0 } }}>
        {ranges.length === 0 && (
          <Typography color="textSecondary" sx={lineStyle}>
            {emptyLabel}
          </Typography>
        )}
        {ranges.map((range, index) => (
          <TimeRangeFields
            key={index}
            range={range}
            isInvalid={isInvalid}
            onChange={(nextRange) => onChange(ranges.with(index, nextRange))}
            onRemove={() => removeRange(index)}
          />
        ))}
      </Stack>
      <Box sx={lineStyle}>
        <Tooltip title="Add hours">
          <IconButton
            ref={addButtonRef}
            onClick={() => onChange([...ranges, suggestNextRange(ranges)])}
          >
            <AddIcon fontSize="small" />
          </IconButton>
        </Tooltip>
        <Tooltip title="Open 24 hours" describeChild>
          <IconButton
            onClick={() => onChange([ALL_DAY_RANGE])}
            sx={{ width: toRem(36), height: toRem(36), typography: 'subtitle2' }}
          >
            24h
          </IconButton>
        </Tooltip>
        <CopyHoursButton day={day} onCopy={(days) => onChange(ranges, days)} />
      </Box>
    </Stack>
  );
}
