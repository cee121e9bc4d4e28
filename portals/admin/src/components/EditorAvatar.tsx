import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';
import { toRem } from '../theme/units';

const avatarStyle = {
  width: toRem(36),
  height: toRem(36),
  typography: 'subtitle1',
  color: 'primary.main',
  bgcolor: 'action.selected',
};

export function EditorAvatar({ email }: Readonly<{ email: string }>): ReactElement {
  return (
    <Avatar aria-hidden sx={avatarStyle}>
      {email.charAt(0).toUpperCase()}
    </Avatar>
  );
}
