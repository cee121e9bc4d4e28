import DoneIcon from '@mui/icons-material/TaskAltRounded';
import { Alert, AlertTitle, Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { describeChanges, describeRefusals, getImportLabel } from './describeReport';
import { FileButton } from './FileButton';
import { PreviewTable } from './PreviewTable';
import type { ImportFlow, ImportPreview } from './useImport';

interface PreviewPanelProps {
  preview: ImportPreview;
  flow: ImportFlow;
}

export function PreviewPanel({ preview, flow }: Readonly<PreviewPanelProps>): ReactElement {
  const { fileName, report } = preview;
  const { counts, ignoredColumns } = report;
  const isRefused = counts.refused > 0;
  const canImport = !isRefused && counts.added + counts.changed > 0;

  const mainAction = canImport ? (
    <Button variant="contained" loading={flow.isImporting} onClick={flow.confirmImport}>
      {getImportLabel(report)}
    </Button>
  ) : (
    <FileButton variant="contained" onFileChosen={flow.previewFile}>
      {isRefused ? 'Choose it again' : 'Choose another file'}
    </FileButton>
  );

  return (
    <>
      <PageHeader
        title={fileName}
        subtitle="This is a preview. Nothing has been imported yet."
        actions={
          <>
            <Button disabled={flow.isImporting} onClick={flow.clearPreview}>
              Cancel
            </Button>
            {mainAction}
          </>
        }
      />
      <Stack sx={{ gap: 1, '&:empty': { display: 'none' } }}>
        {flow.errorMessage && <Alert severity="error">{flow.errorMessage}</Alert>}
        {isRefused && (
          <Alert severity="error">
            <AlertTitle>{describeRefusals(report)}</AlertTitle>A file is imported whole or not at
            all. Correct the rows below, save the file and choose it again.
          </Alert>
        )}
        {canImport && <Alert severity="info">Ready to import: {describeChanges(report)}.</Alert>}
        {ignoredColumns.length > 0 && (
          <Alert severity="warning">
            These columns aren’t in the template and are left out: {ignoredColumns.join(', ')}.
          </Alert>
        )}
      </Stack>
      {report.rows.length > 0 ? (
        <PreviewTable report={report} />
      ) : (
        <EmptyState
          Icon={DoneIcon}
          title="Nothing to import"
          description="The guide already has everything in this file."
        />
      )}
    </>
  );
}
