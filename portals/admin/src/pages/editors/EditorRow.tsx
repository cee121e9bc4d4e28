import { Avatar, Box, Button, Stack, Typography } from '@mui/material';
import type { EditorSummary } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { inviteEditor } from '../../api/editors';
import { StatusChip } from '../../components/StatusChip';
import { useInstantFormatter, type FormatInstant } from '../../hooks/useInstantFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';

interface EditorRowProps {
  editor: EditorSummary;
  isCurrentEditor: boolean;
  onRemove: (editor: EditorSummary) => void;
}

function describeActivity(editor: EditorSummary, formatInstant: FormatInstant): string {
  if (editor.lastSignedInAt) return `Last signed in ${formatInstant(editor.lastSignedInAt)}`;
  const verb = editor.status === 'active' ? 'Added' : 'Invited';
  return `${verb} ${formatInstant(editor.createdAt, 'd MMM yyyy')}`;
}

export function EditorRow({
  editor,
  isCurrentEditor,
  onRemove,
}: Readonly<EditorRowProps>): ReactElement {
  const formatInstant = useInstantFormatter();
  const showSnackbar = useSnackbar();
  const { email, status } = editor;
  const removeLabel = status === 'active' ? 'Remove' : 'Withdraw';
  const invitation = useMutation({
    mutationFn: inviteEditor,
    onSuccess: () => showSnackbar(`Invitation sent to ${email}`),
    onError: (error) => showSnackbar(error.message),
  });

  return (
    <Stack
      component="li"
      direction="row"
      sx={{
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 1.5,
        p: 1.5,
        bgcolor: 'background.paper',
        borderRadius: 1,
      }}
    >
      <Avatar
        aria-hidden
        sx={{ typography: 'subtitle1', color: 'primary.main', bgcolor: 'action.selected' }}
      >
        {email.charAt(0).toUpperCase()}
      </Avatar>
      <Box sx={{ flex: '1 1 160px', minWidth: 0 }}>
        <Typography variant="subtitle1" sx={{ overflowWrap: 'anywhere' }}>
          {email}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {describeActivity(editor, formatInstant)}
        </Typography>
      </Box>
      {isCurrentEditor && <StatusChip label="You" tone="primary" />}
      {status === 'invitationExpired' && <StatusChip label="Expired" tone="warning" />}
      {status !== 'active' && (
        <Button
          size="small"
          aria-label={`Send again to ${email}`}
          loading={invitation.isPending}
          onClick={() => invitation.mutate(email)}
        >
          Send again
        </Button>
      )}
      {!isCurrentEditor && (
        <Button
          size="small"
          color="error"
          aria-label={`${removeLabel} ${email}`}
          onClick={() => onRemove(editor)}
        >
          {removeLabel}
        </Button>
      )}
    </Stack>
  );
}
