import LogoutIcon from '@mui/icons-material/LogoutRounded';
import { Box, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useSession } from '../api/session';
import { EditorAvatar } from '../components/EditorAvatar';

export function EditorBadge(): ReactElement {
  const email = useSession().data?.editor.email ?? '';
  const [localPart, domain] = email.split('@');
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', p: 0.5, pl: 1 }}>
      <EditorAvatar email={email} />
      <Box title={email} sx={{ flex: 1, minWidth: 0 }}>
        <Typography variant="subtitle2" noWrap>
          {localPart}
        </Typography>
        <Typography variant="body2" color="textSecondary" noWrap>
          @{domain}
        </Typography>
      </Box>
      <Tooltip title="Sign out">
        <IconButton component={Link} to="/sign-out" state={{ isRequested: true }}>
          <LogoutIcon fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
