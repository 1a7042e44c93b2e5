import { JoinConfirmation } from '@src/components/members/JoinConfirmation';
import { JoinResult } from '@src/components/members/JoinResult';
import { useJoin } from '@src/hooks/members/useJoin';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, ErrorState, ListSkeleton, Screen } from '@src/ui';

type Props = ScreenProps<'JoinConfirm'>;

function JoinAttempt({ joinKey }: Props['route']['params']) {
  const { preview, outcome, lookup, confirmation } = useJoin(joinKey);

  if (outcome)
    return <JoinResult outcome={outcome} preview={preview} onRetry={confirmation.reset} />;
  if (preview) {
    return (
      <JoinConfirmation
        preview={preview}
        isConfirming={confirmation.isPending}
        error={confirmation.error}
        onConfirm={confirmation.mutate}
      />
    );
  }
  return (
    <Screen header={<BarHeader leading="close" />}>
      {lookup.isError ? (
        <ErrorState message={getErrorMessage(lookup.error)} onRetry={lookup.refetch} />
      ) : (
        <ListSkeleton rowCount={2} hasHero />
      )}
    </Screen>
  );
}

/** Looks up an invitation, asks for confirmation and shows the result. Another link starts afresh. */
export function JoinConfirmScreen({ route }: Props) {
  const { joinKey } = route.params;
  return <JoinAttempt key={JSON.stringify(joinKey)} joinKey={joinKey} />;
}
