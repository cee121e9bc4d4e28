import {
  IMPORT_FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  type ImportReport,
} from '@rambla/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { hasStatus } from '../../api/ApiError';
import { requestJson } from '../../api/client';

export interface ImportPreview {
  fileName: string;
  /** A copy: the browser refuses to read a chosen file again once it has been saved over. */
  body: Blob;
  report: ImportReport;
}

export interface ImportFlow {
  preview: ImportPreview | undefined;
  /** The name of the file that is being checked. */
  pendingFileName: string | undefined;
  isImporting: boolean;
  errorMessage: string | undefined;
  previewFile(file: File): void;
  confirmImport(): void;
  clearPreview(): void;
}

async function requestPreview(fileName: string, body: Blob): Promise<ImportPreview> {
  const options = { method: 'POST', body, query: { fileName } } as const;
  return { fileName, body, report: await requestJson('/import/preview', options) };
}

async function readAndPreview(file: File): Promise<ImportPreview> {
  if (file.size > MAX_IMPORT_FILE_BYTES) throw new Error(IMPORT_FILE_TOO_LARGE_MESSAGE);
  return requestPreview(file.name, new Blob([await file.arrayBuffer()]));
}

export function useImport(): ImportFlow {
  const queryClient = useQueryClient();
  const [preview, setPreview] = useState<ImportPreview>();
  const previewMutation = useMutation({ mutationFn: readAndPreview, onSuccess: setPreview });

  const importMutation = useMutation({
    mutationFn: ({ fileName, body, report: { fingerprint } }: ImportPreview) =>
      requestJson<ImportReport>('/import', {
        method: 'POST',
        body,
        query: { fileName, fingerprint },
      }),
    onSuccess: (report, confirmedPreview) => {
      setPreview({ ...confirmedPreview, report });
      void queryClient.invalidateQueries();
    },
    onError: (error, { fileName, body }) => {
      if (hasStatus(error, 409)) previewMutation.mutate(new File([body], fileName));
    },
  });

  function clearPreview(): void {
    setPreview(undefined);
    previewMutation.reset();
    importMutation.reset();
  }

  function getErrorMessage(): string | undefined {
    if (previewMutation.isError)
      return `${previewMutation.variables.name}: ${previewMutation.error.message}`;
    const message = importMutation.error?.message;
    return hasStatus(importMutation.error, 409) ? `${message} Check the new preview.` : message;
  }

  return {
    preview,
    pendingFileName: previewMutation.isPending ? previewMutation.variables.name : undefined,
    isImporting: importMutation.isPending,
    errorMessage: getErrorMessage(),
    previewFile(file) {
      clearPreview();
      previewMutation.mutate(file);
    },
    confirmImport: () => preview && importMutation.mutate(preview),
    clearPreview,
  };
}
