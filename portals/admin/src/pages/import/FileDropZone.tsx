import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Stack } from '@mui/material';
import { radii } from '@rambla/tokens';
import { useState, type DragEvent, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FileButton } from './FileButton';

interface FileDropZoneProps {
  pendingFileName: string | undefined;
  onFileChosen: (file: File) => void;
}

export function FileDropZone(props: Readonly<FileDropZoneProps>): ReactElement {
  const { pendingFileName, onFileChosen } = props;
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(false);
    const file = event.dataTransfer.files[0];
    if (file) onFileChosen(file);
  }

  return (
    <Stack
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
      sx={{
        border: '2px dashed',
        borderColor: isDragging ? 'primary.main' : 'outline',
        borderRadius: `${radii.card}px`,
        bgcolor: isDragging ? 'action.selected' : undefined,
        overflowWrap: 'anywhere',
      }}
    >
      <EmptyState
        Icon={UploadIcon}
        title={pendingFileName ? `Checking ${pendingFileName}…` : 'Drop a spreadsheet here'}
        description="Excel or CSV, up to 20 MB and 50,000 rows. You see what would change before anything is imported."
        action={
          <FileButton variant="contained" loading={!!pendingFileName} onFileChosen={onFileChosen}>
            Choose a file
          </FileButton>
        }
      />
    </Stack>
  );
}
