import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { useToday } from '@src/hooks/useClock';
import type { ExportScope } from '@src/lib/api/generated';
import { showSnackbar } from '@src/ui';

/** Downloads the archive and opens the share sheet. Unmounting cancels the download. */
export function useExport(scope: ExportScope) {
  const { t } = useTranslation('settings');
  const { files, sharing } = useAdapters();
  const { api } = useSession();
  const today = useToday();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const summary = useQuery({
    queryKey: ['exportSummary', scope],
    queryFn: () => api.sendRequest('getExportSummary', { query: { scope } }),
  });

  const download = useMutation({
    mutationFn({ signal }: AbortController) {
      setReceivedByteCount(0);
      const uri = `${api.apiUrl}/account/export?scope=${scope}`;
      return api.runAuthorized((headers) =>
        files.downloadFile({ uri, headers }, `kinyard-${today}.zip`, {
          signal,
          onProgress: setReceivedByteCount,
        }),
      );
    },
  });

  function shareArchive(uri: string): void {
    sharing
      .shareFile(uri, 'application/zip')
      .catch(() => showSnackbar({ message: t('export.shareFailed') }));
  }

  function startExport(): void {
    controllerRef.current = new AbortController();
    download.mutate(controllerRef.current, { onSuccess: shareArchive });
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    download.reset();
  }

  return { summary, download, receivedByteCount, startExport, resetExport, shareArchive };
}
