import type { ReactNode } from 'react';

import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useAppNavigation } from '@src/navigation/routes';
import { PageHeader } from '@src/ui';

interface Props {
  title: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
}

/** A tab's header: the space's name, which switches spaces, the title and the sync banner. */
export function SpaceHeader({ title, actions }: Props) {
  const navigation = useAppNavigation();
  const { space } = useSpace();
  return (
    <>
      <PageHeader
        eyebrow={space.name}
        onEyebrowPress={() => navigation.navigate('SpaceList')}
        title={title}
        actions={actions}
      />
      <SyncBanner />
    </>
  );
}
