import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import type { Upload } from '../api/types';

export function useUploads(): PagedQuery<Upload> {
  return usePagedQuery(
    ['uploads'],
    (api, page) => api.listUploads(page),
    (upload) => upload.remoteId,
  );
}
