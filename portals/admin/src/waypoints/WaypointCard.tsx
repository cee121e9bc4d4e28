import ArrowDownIcon from '@mui/icons-material/ArrowDownwardRounded';
import ArrowUpIcon from '@mui/icons-material/ArrowUpwardRounded';
import DeleteIcon from '@mui/icons-material/DeleteOutlineRounded';
import PinIcon from '@mui/icons-material/EditLocationAltOutlined';
import {
  Alert,
  Avatar,
  Box,
  Button,
  ButtonBase,
  IconButton,
  Stack,
  Typography,
} from '@mui/material';
import { formatDistance, type WalkLeg } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { twoLineStyle } from '../theme/twoLineStyle';
import { toRem } from '../theme/units';
import type { Waypoint } from './waypoint.types';

interface WaypointCardProps {
  waypoint: Waypoint;
  noun: string;
  index: number;
  lastIndex: number;
  /** The leg that arrives at this waypoint. */
  leg: WalkLeg | undefined;
  isSelected: boolean;
  isMoving: boolean;
  onToggle: () => void;
  onToggleMoving: () => void;
  onReorder: (toIndex: number) => void;
  onRemove: () => void;
  children: ReactNode;
}

function describeLeg(leg: WalkLeg | undefined, index: number): string {
  if (!leg) return index === 0 ? 'Start' : 'Distance not known yet';
  const distance = formatDistance(leg.distanceMeters);
  return leg.isRouted ? `${distance} walk` : `${distance} in a straight line: no walking route`;
}

export function WaypointCard(props: Readonly<WaypointCardProps>): ReactElement {
  const { waypoint, noun, index, lastIndex, leg, isSelected, isMoving } = props;
  const { title, warning, error } = waypoint;
  const cardRef = useRef<HTMLLIElement>(null);
  const toggleRef = useRef<HTMLButtonElement>(null);
  const name = `${noun} ${index + 1}`;
  const tone = warning ? 'warning' : 'brand';

  useEffect(() => {
    if (isSelected) cardRef.current?.scrollIntoView({ block: 'nearest' });
  }, [isSelected]);

  function moveWaypoint(toIndex: number): void {
    // At either end of the list, the pressed button becomes disabled and would lose the focus.
    if (toIndex === 0 || toIndex === lastIndex) toggleRef.current?.focus();
    props.onReorder(toIndex);
  }

  return (
    <Box
      component="li"
      ref={cardRef}
      aria-label={name}
      sx={{
        border: 2,
        borderColor: error ? 'error.main' : isSelected ? 'primary.main' : 'transparent',
        borderRadius: `${radii.tile}px`,
        bgcolor: 'background.paper',
      }}
    >
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'flex-end', flexWrap: 'wrap', pr: 0.5 }}
      >
        <ButtonBase
          ref={toggleRef}
          aria-expanded={isSelected}
          onClick={props.onToggle}
          sx={{
            flex: `1 1 ${toRem(150)}`,
            minWidth: 0,
            gap: 1.5,
            p: 1.25,
            borderRadius: 1,
            textAlign: 'left',
          }}
        >
          <Avatar
            component="span"
            sx={{
              width: toRem(28),
              height: toRem(28),
              typography: 'subtitle2',
              color: `${tone}.contrastText`,
              bgcolor: `${tone}.main`,
            }}
          >
            {index + 1}
          </Avatar>
          <Stack component="span" sx={{ flex: 1, minWidth: 0 }}>
            <Typography component="span" variant="subtitle1" sx={twoLineStyle}>
              {title}
            </Typography>
            <Typography component="span" variant="body2" color={error ? 'error' : 'textSecondary'}>
              {error ?? describeLeg(leg, index)}
            </Typography>
          </Stack>
        </ButtonBase>
        <IconButton
          aria-label={`Move ${name} up`}
          disabled={index === 0}
          onClick={() => moveWaypoint(index - 1)}
        >
          <ArrowUpIcon fontSize="small" />
        </IconButton>
        <IconButton
          aria-label={`Move ${name} down`}
          disabled={index === lastIndex}
          onClick={() => moveWaypoint(index + 1)}
        >
          <ArrowDownIcon fontSize="small" />
        </IconButton>
      </Stack>
      {warning && (
        <Alert severity="warning" sx={{ mx: 1.25, mb: 1.25, py: 0, borderRadius: 0.75 }}>
          {warning}
        </Alert>
      )}
      {isSelected && (
        <Stack sx={{ gap: 2, p: 1.5, pt: 0.5 }}>
          {props.children}
          <Stack direction="row" sx={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
            <Button size="small" startIcon={<PinIcon />} onClick={props.onToggleMoving}>
              {isMoving ? 'Cancel move' : 'Move pin'}
            </Button>
            <Button size="small" color="error" startIcon={<DeleteIcon />} onClick={props.onRemove}>
              Remove {noun}
            </Button>
          </Stack>
        </Stack>
      )}
    </Box>
  );
}
