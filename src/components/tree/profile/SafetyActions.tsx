import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@src/components/safety/ReportSheet';
import { useBlocks } from '@src/hooks/safety/useBlocks';
import { CardGroup, ListRow } from '@src/ui';

interface Props {
  userId: string;
  name: string;
}

/** Block and Report, on another member's profile. */
export function SafetyActions({ userId, name }: Props) {
  const { t } = useTranslation('chat');
  const { isBlocked, blockUser, unblockUser } = useBlocks();
  const [isReporting, setIsReporting] = useState(false);
  const isUserBlocked = isBlocked(userId);
  const toggleBlock = isUserBlocked ? unblockUser : blockUser;

  return (
    <>
      <CardGroup>
        <ListRow
          icon="ban-outline"
          title={t(isUserBlocked ? 'safety.unblock' : 'safety.block')}
          isDestructive={!isUserBlocked}
          hasChevron={false}
          onPress={() => void toggleBlock({ userId, name })}
        />
        <ListRow
          icon="flag-outline"
          title={t('safety.report')}
          isDestructive
          onPress={() => setIsReporting(true)}
        />
      </CardGroup>
      <ReportSheet
        target={isReporting ? { type: 'person', id: userId } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
