import { Box, Button, Stack, Typography } from '@mui/material';
import type { EditorSummary } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { inviteEditor } from '../../api/editors';
import { EditorAvatar } from '../../components/EditorAvatar';
import { StatusChip } from '../../components/StatusChip';
import { useInstantFormatter, type FormatInstant } from '../../hooks/useInstantFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { toRem } from '../../theme/units';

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
      <EditorAvatar email={email} />
      <Box sx={{ flex: `1 1 ${toRem(160)}`, minWidth: 0 }}>
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
          <Typography variant="subtitle1" sx={{ overflowWrap: 'anywhere' }}>
            {email}
          </Typography>
          {isCurrentEditor && <StatusChip label="You" tone="primary" />}
          {status === 'invitationExpired' && <StatusChip label="Expired" tone="warning" />}
        </Stack>
        <Typography variant="body2" color="textSecondary">
          {describeActivity(editor, formatInstant)}
        </Typography>
      </Box>
      <Stack
        direction="row"
        sx={{ flexWrap: 'wrap', gap: 0.5, ml: 'auto', '&:empty': { display: 'none' } }}
      >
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
    </Stack>
  );
}
