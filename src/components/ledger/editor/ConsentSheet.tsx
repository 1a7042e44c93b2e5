import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useReceiptReadingChoice,
  type ReaderName,
} from '@src/hooks/ledger/useReceiptReadingChoice';
import { Button, CardGroup, Sheet, SwitchRow } from '@src/ui';

interface Props {
  isVisible: boolean;
  onAnswer: (readerName: ReaderName) => void;
  /** Closing without an answer reads nothing. */
  onClose: () => void;
}

/** Asks "Send to AI reading?". Both answers have the same weight. */
export function ConsentSheet({ isVisible, onAnswer, onClose }: Props) {
  const { t } = useTranslation('ledger');
  const { saveChoice } = useReceiptReadingChoice();
  const [remembersChoice, setRemembersChoice] = useState(false);

  function submitAnswer(readerName: ReaderName) {
    if (remembersChoice) void saveChoice(readerName);
    onAnswer(readerName);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('receipt.promptTitle')}
      message={t('receipt.promptMessage')}
      onClose={onClose}
    >
      <CardGroup>
        <SwitchRow
          title={t('receipt.remember')}
          subtitle={t('receipt.rememberHint')}
          value={remembersChoice}
          onValueChange={setRemembersChoice}
        />
      </CardGroup>
      <Button
        variant="tonal"
        icon="cloud-upload-outline"
        label={t('receipt.yes')}
        onPress={() => submitAnswer('server')}
      />
      <Button
        variant="tonal"
        icon="phone-portrait-outline"
        label={t('receipt.no')}
        onPress={() => submitAnswer('device')}
      />
    </Sheet>
  );
}
