import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { ColumnGuide } from './ColumnGuide';
import { describeChanges } from './describeReport';
import { DownloadSection } from './DownloadSection';
import { FileDropZone } from './FileDropZone';
import { PreviewPanel } from './PreviewPanel';
import { useImport } from './useImport';

export function ImportPage(): ReactElement {
  const flow = useImport();
  const { preview, errorMessage, pendingFileName } = flow;
  if (preview && !preview.report.isApplied) return <PreviewPanel preview={preview} flow={flow} />;

  return (
    <>
      <PageHeader title="Import and export" subtitle="Add or change many venues at once." />
      {errorMessage && <Alert severity="error">{errorMessage}</Alert>}
      {preview && (
        <Alert
          severity="success"
          action={
            <Button component={Link} to={`/${preview.report.kind}`} size="small" color="inherit">
              View {preview.report.kind}
            </Button>
          }
        >
          <AlertTitle>Imported {preview.fileName}</AlertTitle>
          {describeChanges(preview.report)}. Phones get this at their next refresh.
        </Alert>
      )}
      <Box sx={{ display: 'grid', gridTemplateColumns: { lg: '3fr 2fr' }, gap: 2 }}>
        <FileDropZone pendingFileName={pendingFileName} onFileChosen={flow.previewFile} />
        <Stack sx={{ gap: 2, '& > *': { flex: 1 } }}>
          <DownloadSection
            title="Template"
            description="The column headings, for a list of new venues."
            path="/import/template"
          />
          <DownloadSection
            title="Export"
            description="Every venue. Edit the file, then import it again."
            path="/export"
          />
        </Stack>
      </Box>
      <ColumnGuide />
    </>
  );
}
