import type { SvgIconComponent } from '@mui/icons-material';
import { Avatar, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { toRem } from '../theme/units';

interface EmptyStateProps {
  Icon: SvgIconComponent;
  title: string;
  description?: string;
  action?: ReactNode;
}

export function EmptyState(props: Readonly<EmptyStateProps>): ReactElement {
  const { Icon, title, description, action } = props;
  return (
    <Stack sx={{ flex: 1, alignItems: 'center', justifyContent: 'center', px: 2, py: 5 }}>
      <Avatar
        sx={{
          width: toRem(64),
          height: toRem(64),
          color: 'primary.main',
          bgcolor: 'action.selected',
        }}
      >
        <Icon fontSize="large" />
      </Avatar>
      <Typography variant="h3" component="p" align="center" sx={{ mt: 2 }}>
        {title}
      </Typography>
      <Typography
        color="textSecondary"
        align="center"
        sx={{ mt: 0.5, mb: 2, maxWidth: toRem(420) }}
      >
        {description}
      </Typography>
      {action}
    </Stack>
  );
}
