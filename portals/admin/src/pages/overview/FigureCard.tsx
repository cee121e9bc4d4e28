import type { SvgIconComponent } from '@mui/icons-material';
import ChevronIcon from '@mui/icons-material/ChevronRightRounded';
import { Avatar, ButtonBase, LinearProgress, Stack, Typography } from '@mui/material';
import { radii } from '@rambla/tokens';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { getTonalFill } from '../../theme/palette';
import { toRem } from '../../theme/units';

export interface FigureCardProps {
  path: string;
  Icon: SvgIconComponent;
  count: number;
  label: string;
  note?: string;
  tone?: 'primary' | 'success' | 'warning';
  /** Draws a bar. */
  completedPercentage?: number;
}

const cardStyle = {
  flexDirection: 'column',
  alignItems: 'stretch',
  justifyContent: 'flex-start',
  gap: 1.5,
  p: 2,
  bgcolor: 'background.paper',
  borderRadius: `${radii.tile}px`,
  '&:hover': { bgcolor: 'action.hover' },
};

/** A figure that links to the list which it counts. */
export function FigureCard(props: Readonly<FigureCardProps>): ReactElement {
  const { path, Icon, count, label, note, tone = 'primary', completedPercentage } = props;
  return (
    <ButtonBase component={Link} to={path} sx={cardStyle}>
      <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
        <Avatar
          sx={{
            width: toRem(44),
            height: toRem(44),
            color: `${tone}.main`,
            bgcolor: getTonalFill(tone),
          }}
        >
          <Icon />
        </Avatar>
        <Stack sx={{ flex: 1, minWidth: 0 }}>
          <Typography variant="h1" component="span">
            {count.toLocaleString('en-GB')}
          </Typography>{' '}
          <Typography variant="subtitle2" component="span">
            {label}
          </Typography>
        </Stack>
        <ChevronIcon color="action" />
      </Stack>
      {completedPercentage !== undefined && (
        <LinearProgress
          aria-hidden
          variant="determinate"
          value={completedPercentage}
          sx={{
            height: toRem(6),
            mt: 'auto',
            borderRadius: `${radii.pill}px`,
            bgcolor: 'background.soft',
          }}
        />
      )}
      {note && (
        <Typography variant="body2" component="span" color="textSecondary">
          {note}
        </Typography>
      )}
    </ButtonBase>
  );
}
