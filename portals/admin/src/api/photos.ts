import { MAX_PHOTO_MEGABYTES } from '@rambla/core';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocation } from 'react-router';
import { requestJson } from './client';

async function uploadPhoto(file: File): Promise<string> {
  if (file.size > MAX_PHOTO_MEGABYTES * 1024 * 1024) {
    throw new Error(`Use a photo of at most ${MAX_PHOTO_MEGABYTES} MB.`);
  }
  const { url } = await requestJson<{ url: string }>('/photos', { method: 'POST', body: file });
  return url;
}

function useUploadKey(): string[] {
  return ['photos', useLocation().pathname];
}

export function usePhotoUpload(
  onUploaded: (url: string) => void,
): UseMutationResult<string, Error, File> {
  return useMutation({
    mutationKey: useUploadKey(),
    mutationFn: uploadPhoto,
    onSuccess: onUploaded,
  });
}

/** Whether an upload that the current page started is pending. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: useUploadKey() }) > 0;
}
