import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Alert, Avatar, Button, Stack } from '@mui/material';
import { MAX_PHOTO_MEGABYTES } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { useRef, type ChangeEvent, type DragEvent, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePhotoUpload } from '../../../api/photos';
import { Section } from '../../../components/Section';
import { toRem } from '../../../theme/units';
import { getVenueArtworkUrl } from '../../../theme/venueArtwork';
import type { VenueValues } from './venueEditor';

const previewStyle = {
  width: '100%',
  height: toRem(190),
  borderRadius: `${radii.tile}px`,
  bgcolor: 'background.soft',
};

export function PhotoSection(): ReactElement {
  const { control, setValue } = useFormContext<VenueValues>();
  const [photoUrl, category, subcategory] = useWatch({
    control,
    name: ['photoUrl', 'category', 'subcategory'],
  });
  const fileInputRef = useRef<HTMLInputElement>(null);
  const setPhotoUrl = (url: string): void => setValue('photoUrl', url, { shouldDirty: true });
  const { mutate, isPending, error } = usePhotoUpload(setPhotoUrl);

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) mutate(target.files[0]);
    target.value = '';
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    if (event.dataTransfer.files[0]) mutate(event.dataTransfer.files[0]);
  }

  return (
    <Section
      title="Photo"
      description={
        photoUrl
          ? 'The cover of the venue’s page in the app.'
          : `The app shows this artwork until you add a JPEG, PNG or WebP of up to ${MAX_PHOTO_MEGABYTES} MB.`
      }
    >
      <Avatar
        src={photoUrl || undefined}
        alt="The venue’s photo"
        onDragOver={(event) => event.preventDefault()}
        onDrop={handleDrop}
        sx={previewStyle}
      >
        <img src={getVenueArtworkUrl({ category, subcategory })} alt="" width={96} height={96} />
      </Avatar>
      {error && <Alert severity="error">{error.message}</Alert>}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        <input
          hidden
          ref={fileInputRef}
          type="file"
          accept="image/jpeg,image/png,image/webp"
          onChange={handleFileChange}
        />
        <Button
          variant="outlined"
          startIcon={<UploadIcon />}
          loading={isPending}
          onClick={() => fileInputRef.current?.click()}
        >
          {photoUrl ? 'Replace photo' : 'Upload photo'}
        </Button>
        {photoUrl && (
          <Button color="error" onClick={() => setPhotoUrl('')}>
            Remove photo
          </Button>
        )}
      </Stack>
    </Section>
  );
}
