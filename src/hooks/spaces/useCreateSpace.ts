import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { isCurrencyCode } from '@domain/currency';
import { useSession } from '@src/hooks/auth/useSession';
import { buildSpaceMutation, type SpaceValues } from '@src/lib/spaces/spaceMutations';
import { openSpace } from '@src/store/navigationRequest';

function getDeviceCurrency(): string | undefined {
  const { currencyCode } = getLocales()[0];
  return currencyCode && isCurrencyCode(currencyCode) ? currencyCode : undefined;
}

/** Creates a space and opens it. Retries share one ID, so a lost response creates no second space. */
export function useCreateSpace() {
  const { api, sync } = useSession();
  const [id] = useState(randomUUID);
  return useMutation({
    async mutationFn({ name, ...cover }: SpaceValues) {
      await api.sendRequest('createSpace', {
        body: { id, name, coverPreset: cover.coverPreset, currency: getDeviceCurrency() },
      });
      await sync.pullAccount();
      // A photo can be uploaded only to a space that exists.
      if (cover.coverPhoto) {
        await sync.outbox.enqueueMutations(id, [buildSpaceMutation({ id, name }, { cover })]);
      }
      openSpace(id);
    },
  });
}
