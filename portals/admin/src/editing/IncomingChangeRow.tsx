import { Box, FormControlLabel, Radio, RadioGroup, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { StatusChip } from '../components/StatusChip';
import { toRem } from '../theme/units';
import type { IncomingChange, Versions } from './mergeEdits';

interface IncomingChangeRowProps<Values> {
  change: IncomingChange<Values>;
  versions: Versions<Values>;
  isAccepted: boolean;
  onAcceptedChange: (isAccepted: boolean) => void;
}

const SIDES = [
  { side: 'mine', label: 'Keep mine' },
  { side: 'theirs', label: 'Use theirs' },
] as const;

const optionStyle = {
  flex: `1 1 ${toRem(200)}`,
  alignItems: 'flex-start',
  m: 0,
  p: 0.5,
  border: 2,
  borderRadius: 1,
  borderColor: 'transparent',
  bgcolor: 'background.paper',
  '&:has(:checked)': { borderColor: 'primary.main' },
};

function ValueText({ text }: Readonly<{ text: string }>): ReactElement {
  return (
    <Typography
      component="span"
      sx={{ display: 'block', whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
    >
      {text || '(empty)'}
    </Typography>
  );
}

export function IncomingChangeRow<Values>(
  props: Readonly<IncomingChangeRowProps<Values>>,
): ReactElement {
  const { change, versions, isAccepted, onAcceptedChange } = props;
  const { unit, isConflict } = change;
  return (
    <Stack sx={{ gap: 1, p: 2, borderRadius: 1, bgcolor: 'background.default' }}>
      <Stack direction="row" sx={{ justifyContent: 'space-between', flexWrap: 'wrap', gap: 1 }}>
        <Typography variant="subtitle1">{unit.label}</Typography>
        <StatusChip
          label={isConflict ? 'You both changed this' : 'Their change'}
          tone={isConflict ? 'warning' : 'primary'}
        />
      </Stack>
      {isConflict ? (
        <RadioGroup
          row
          aria-label={unit.label}
          value={isAccepted ? 'theirs' : 'mine'}
          onChange={(_, side) => onAcceptedChange(side === 'theirs')}
          sx={{ gap: 1 }}
        >
          {SIDES.map(({ side, label }) => (
            <FormControlLabel
              key={side}
              value={side}
              control={<Radio size="small" />}
              sx={optionStyle}
              label={
                <Box component="span" sx={{ display: 'block', py: 1, pr: 1 }}>
                  <Typography component="span" variant="body2" color="textSecondary">
                    {label}
                  </Typography>
                  <ValueText text={unit.describe(versions[side])} />
                </Box>
              }
            />
          ))}
        </RadioGroup>
      ) : (
        <ValueText text={unit.describe(versions.theirs)} />
      )}
    </Stack>
  );
}
