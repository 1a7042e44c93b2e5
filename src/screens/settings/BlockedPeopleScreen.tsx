import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@src/components/sync/SyncBanner';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useBlocks } from '@src/hooks/safety/useBlocks';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import {
  BarHeader,
  Button,
  CardGroup,
  EmptyState,
  Footnote,
  ListRow,
  OptionSheet,
  QueryFallback,
  Screen,
} from '@src/ui';

/** The people whom the user has blocked, in any space. */
export function BlockedPeopleScreen() {
  const { t } = useTranslation(['settings', 'chat']);
  const { formatDate } = useFormat();
  const { blocksQuery, isBlocked, blockUser, unblockUser } = useBlocks();
  const { people, getPersonByUserId } = usePeople();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = people.flatMap((person) =>
    person.userId && person.isActiveMember && !person.isViewer && !isBlocked(person.userId)
      ? [
          {
            value: person.userId,
            label: person.label,
            leading: <PersonAvatar person={person} size={34} />,
          },
        ]
      : [],
  );

  function renderContent() {
    if (!blocksQuery.data) return <QueryFallback query={blocksQuery} />;
    if (blocksQuery.data.length === 0) {
      return (
        <EmptyState
          illustration="shield"
          title={t('blocked.emptyTitle')}
          message={t('blocked.hint')}
        />
      );
    }
    return (
      <>
        <CardGroup>
          {blocksQuery.data.map(({ id, blockedUserId: userId, name, createdAt }) => (
            <ListRow
              key={id}
              leading={<PersonAvatar person={getPersonByUserId(userId)} />}
              title={getPersonByUserId(userId)?.label ?? name}
              subtitle={t('blocked.since', { date: formatDate(createdAt) })}
              trailing={
                <Button
                  size="small"
                  variant="tonal"
                  label={t('chat:safety.unblock')}
                  accessibilityLabel={t('blocked.unblockPerson', { name })}
                  onPress={() => unblockUser({ userId, name })}
                />
              }
            />
          ))}
        </CardGroup>
        <Footnote>{t('blocked.hint')}</Footnote>
      </>
    );
  }

  return (
    <Screen
      header={
        <>
          <BarHeader title={t('blocked.title')} />
          <SyncBanner />
        </>
      }
      footer={
        options.length > 0 && (
          <Button
            variant="secondary"
            icon="ban-outline"
            label={t('blocked.add')}
            onPress={() => setIsPickerVisible(true)}
          />
        )
      }
    >
      {renderContent()}
      <OptionSheet
        isVisible={isPickerVisible}
        title={t('blocked.add')}
        options={options}
        onSelect={(userId) => blockUser({ userId, name: getPersonByUserId(userId)?.name ?? '' })}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
