import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { hasStatus } from '../api/ApiError';
import { useIsUploadingPhoto } from '../api/photos';
import { toRem } from '../theme/units';

interface SaveBarProps {
  hasDrafts: boolean;
  isDraft: boolean;
  isNew: boolean;
  isSaving: boolean;
  error: Error | null;
  onSave: (isDraft: boolean) => void;
}

const barStyle = {
  position: 'sticky',
  bottom: 0,
  zIndex: 'appBar',
  alignItems: 'center',
  justifyContent: 'flex-end',
  flexWrap: 'wrap',
  gap: 1,
  mt: 'auto',
  mx: { xs: -2, md: -4 },
  mb: { xs: -2, md: -4 },
  px: { xs: 2, md: 4 },
  py: 1.5,
  borderTop: 1,
  borderColor: 'divider',
  bgcolor: 'background.paper',
  // In a window that is small for its text, the bar would cover most of the form.
  '@media (max-height: 24em), (max-width: 16em)': { position: 'static' },
};

/** The submit button, which Enter also triggers, never changes whether the record is published. */
export function SaveBar(props: Readonly<SaveBarProps>): ReactElement {
  const { hasDrafts, isDraft, isNew, isSaving, error, onSave } = props;
  const { isDirty, errors } = useFormState();
  const isUploadingPhoto = useIsUploadingPhoto();
  const hasInvalidField = Object.keys(errors).length > 0;
  // The message outlasts the dialog in which the editor signs in again.
  const requestProblem = hasStatus(error, 401) ? 'Once signed in, save again.' : error?.message;
  const problem = hasInvalidField ? 'Check the marked fields.' : requestProblem;
  const saveLabel = hasDrafts ? 'Publish changes' : 'Save';

  function describeStatus(): { text: string; color: string } {
    if (isUploadingPhoto) return { text: 'Uploading the photo…', color: 'textSecondary' };
    if (problem) return { text: `Not saved. ${problem}`, color: 'error' };
    if (isDirty) return { text: 'Unsaved changes', color: 'warning' };
    return { text: isNew ? 'Not saved yet' : 'All changes saved', color: 'textSecondary' };
  }
  const status = describeStatus();

  return (
    <Stack direction="row" sx={barStyle}>
      <Typography
        role="status"
        variant="subtitle1"
        color={status.color}
        sx={{ flex: `1 1 ${toRem(160)}` }}
      >
        {status.text}
      </Typography>
      <Stack direction="row" sx={{ justifyContent: 'flex-end', flexWrap: 'wrap', gap: 1 }}>
        {hasDrafts && !isDraft && (
          <Button variant="outlined" disabled={isSaving} onClick={() => onSave(true)}>
            Unpublish
          </Button>
        )}
        <Button
          type="submit"
          variant={isDraft ? 'outlined' : 'contained'}
          loading={isSaving}
          disabled={isUploadingPhoto}
        >
          {isDraft ? 'Save draft' : saveLabel}
        </Button>
        {isDraft && (
          <Button variant="contained" disabled={isSaving} onClick={() => onSave(false)}>
            Publish
          </Button>
        )}
      </Stack>
    </Stack>
  );
}
