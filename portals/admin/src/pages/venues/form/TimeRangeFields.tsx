import CloseIcon from '@mui/icons-material/CloseRounded';
import { IconButton, Stack, Tooltip, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { parseTime } from '../../../components/parseTime';
import { StatusChip } from '../../../components/StatusChip';
import { TimeField } from '../../../components/TimeField';
import { toRem } from '../../../theme/units';
import { ALL_DAY_RANGE, isOvernight, type TimeRange } from './weeklyHoursEdits';

interface TimeRangeFieldsProps {
  range: TimeRange;
  isInvalid: boolean;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
}

const inputStyle = { width: toRem(84), '& input': { px: 1, textAlign: 'center' } };

export function TimeRangeFields(props: Readonly<TimeRangeFieldsProps>): ReactElement {
  const { range, isInvalid, onChange, onRemove } = props;
  // Typing can pass through 00:00–00:00, and the inputs must not vanish then.
  const [hasFocus, setHasFocus] = useState(false);
  const isAllDay = range.opens === ALL_DAY_RANGE.opens && range.closes === ALL_DAY_RANGE.closes;

  function renderInput(name: keyof TimeRange, label: string): ReactElement {
    return (
      <TimeField
        value={range[name]}
        error={isInvalid && !parseTime(range[name])}
        onChange={(time) => onChange({ ...range, [name]: time })}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        slotProps={{ htmlInput: { 'aria-label': label, inputMode: 'numeric' } }}
        sx={inputStyle}
      />
    );
  }

  return (
    <Stack
      direction="row"
      sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 0.75, minHeight: toRem(40) }}
    >
      {isAllDay && !hasFocus ? (
        <StatusChip label="Open 24 hours" tone="success" />
      ) : (
        <>
          {renderInput('opens', 'Opens')}
          <span aria-hidden>–</span>
          {renderInput('closes', 'Closes')}
        </>
      )}
      <Tooltip title="Remove hours">
        <IconButton size="small" onClick={onRemove}>
          <CloseIcon fontSize="small" />
        </IconButton>
      </Tooltip>
      {isOvernight(range) && (
        <Typography variant="body2" color="primary">
          next day
        </Typography>
      )}
    </Stack>
  );
}
