import LogoutIcon from '@mui/icons-material/LogoutRounded';
import { Avatar, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useSession } from '../api/session';

export function EditorBadge(): ReactElement {
  const email = useSession().data?.editor.email ?? '';
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', p: 0.5, pl: 1 }}>
      <Avatar
        aria-hidden
        sx={{
          width: 32,
          height: 32,
          typography: 'subtitle2',
          color: 'primary.main',
          bgcolor: 'action.selected',
        }}
      >
        {email.charAt(0).toUpperCase()}
      </Avatar>
      <Typography variant="body2" noWrap title={email} sx={{ flex: 1 }}>
        {email}
      </Typography>
      <Tooltip title="Sign out">
        <IconButton component={Link} to="/sign-out" state={{ isRequested: true }}>
          <LogoutIcon fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
