import { useEffect, useState } from 'react';

import { useSession } from '@src/hooks/auth/useSession';
import { useSetting } from '@src/hooks/sync/useSetting';
import { readSetting, writeSetting } from '@src/store/settingTable';

function getDraftKey(chatId: string): string {
  return `chat.draft.${chatId}`;
}

export function useSavedDraft(chatId: string): string {
  return useSetting<string>(getDraftKey(chatId)).data?.trim() ?? '';
}

/** The composer's text. Each change is stored, so it outlives the screen and the process. */
export function useDraft(chatId: string): [string, (text: string) => void] {
  const { database } = useSession();
  const [text, setText] = useState<string | null>(null);
  const key = getDraftKey(chatId);

  useEffect(() => {
    void readSetting<string>(database, key).then((saved) => setText((typed) => typed ?? saved));
  }, [database, key]);

  function updateText(nextText: string): void {
    setText(nextText);
    void writeSetting(database, key, nextText);
  }

  return [text ?? '', updateText];
}
