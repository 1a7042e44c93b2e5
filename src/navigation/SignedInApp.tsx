import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { UserSession } from '@src/auth/userSession';
import { SessionContext } from '@src/hooks/auth/useSession';
import { createQueryClient, watchLocalQueries } from '@src/lib/sync/queryClient';

import { SpaceNavigator } from './SpaceNavigator';

interface Props {
  session: UserSession;
}

/** Provides one sign-in and its query cache, and runs its sync while the app is shown. */
export function SignedInApp({ session }: Props) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const stopWatching = watchLocalQueries(queryClient, session.database);
    session.sync.startEngine();
    return () => {
      stopWatching();
      queryClient.clear();
    };
  }, [queryClient, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <SpaceNavigator />
      </QueryClientProvider>
    </SessionContext>
  );
}
