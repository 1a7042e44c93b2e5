import { useSession } from '@src/hooks/auth/useSession';
import { useSetting } from '@src/hooks/sync/useSetting';
import { writeSetting } from '@src/store/settingTable';

export const READING_CHOICES = ['ask', 'device', 'server'] as const;
export type ReadingChoice = (typeof READING_CHOICES)[number];
export type ReaderName = Exclude<ReadingChoice, 'ask'>;

const SETTING_KEY = 'receiptReading';

/** The user's remembered answer to "Send to AI reading?". Until one is known, they are asked. */
export function useReceiptReadingChoice() {
  const { database } = useSession();
  const choice = useSetting<ReadingChoice>(SETTING_KEY).data ?? 'ask';
  return {
    choice,
    saveChoice: (value: ReadingChoice) => writeSetting(database, SETTING_KEY, value),
  };
}
