import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartureRow } from '@src/components/settings/DepartureRow';
import { useAccountDeletion } from '@src/hooks/settings/useAccountDeletion';
import { useFormat } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  Button,
  Card,
  CardGroup,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  SectionHeader,
  showConfirmDialog,
  Text,
} from '@src/ui';

const CONTENT_CHOICES = ['keep', 'erase'] as const;

/** Says what deleting the account does, collects the choices that it needs, and deletes it. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { formatList } = useFormat();
  const { preview, deletion } = useAccountDeletion();
  const [successorIdBySpaceId, setSuccessorIdBySpaceId] = useState<Record<string, string>>({});
  const [contentChoice, setContentChoice] = useState<(typeof CONTENT_CHOICES)[number] | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const header = <BarHeader title={t('deletion.title')} />;

  if (!preview.data) {
    return (
      <Screen header={header}>
        {preview.isError ? (
          <ErrorState
            message={getErrorMessage(preview.error)}
            onRetry={() => void preview.refetch()}
          />
        ) : (
          <ListSkeleton hasHero rowCount={3} />
        )}
      </Screen>
    );
  }

  const { departures, hasSharedContent } = preview.data;
  const deletedSpaces = departures.filter(({ outcome }) => outcome === 'delete');
  const lacksSuccessor = departures.some(
    ({ spaceId, outcome, candidates }) =>
      outcome === 'transfer' &&
      !candidates.some(({ userId }) => userId === successorIdBySpaceId[spaceId]),
  );
  const lacksContentChoice = hasSharedContent && contentChoice === null;

  function getSubmitError(): string | null {
    if (deletion.isError) return getErrorMessage(deletion.error);
    if (!hasSubmitted) return null;
    if (lacksSuccessor) return t('deletion.successorRequired');
    return lacksContentChoice ? t('deletion.contentRequired') : null;
  }

  async function confirmDeletion() {
    deletion.reset();
    setHasSubmitted(true);
    if (lacksSuccessor || lacksContentChoice) return;
    const names = formatList(deletedSpaces.map(({ name }) => name));
    const isConfirmed = await showConfirmDialog({
      title: t('deletion.confirmTitle'),
      message: names ? t('deletion.confirmSpaces', { names }) : t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate({
      successorIdBySpaceId,
      deletedSpaceIds: deletedSpaces.map(({ spaceId }) => spaceId),
      erasesSharedContent: contentChoice === 'erase',
    });
  }

  const problem = getSubmitError();
  const footer = (
    <>
      {problem !== null && <Banner variant="danger" message={problem} />}
      <Button
        variant="danger"
        label={t('deletion.submit')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card className="items-start gap-1.5">
        <Text role="heading" variant="barTitle">
          {t('deletion.headline')}
        </Text>
        <Text variant="callout" tone="muted">
          {t('deletion.intro')}
        </Text>
        <Button
          size="small"
          variant="tonal"
          icon="download-outline"
          label={t('deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      </Card>

      {departures.length > 0 && (
        <>
          <SectionHeader title={t('deletion.spaces')} className="-mb-1 mt-1" />
          <CardGroup>
            {departures.map((departure) => (
              <DepartureRow
                key={departure.spaceId}
                departure={departure}
                successorId={successorIdBySpaceId[departure.spaceId]}
                onSelectSuccessor={(userId) =>
                  setSuccessorIdBySpaceId({ ...successorIdBySpaceId, [departure.spaceId]: userId })
                }
              />
            ))}
          </CardGroup>
        </>
      )}

      {hasSharedContent && (
        <>
          <SectionHeader title={t('deletion.content')} className="-mb-1 mt-1" />
          <CardGroup>
            {CONTENT_CHOICES.map((choice) => (
              <ListRow
                key={choice}
                icon={choice === 'keep' ? 'people-outline' : 'trash-outline'}
                title={t(`deletion.${choice}`)}
                subtitle={t(`deletion.${choice}Hint`)}
                isChecked={choice === contentChoice}
                onPress={() => setContentChoice(choice)}
              />
            ))}
          </CardGroup>
        </>
      )}
    </Screen>
  );
}
