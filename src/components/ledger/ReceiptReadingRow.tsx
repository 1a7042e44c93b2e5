import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  READING_CHOICES,
  useReceiptReadingChoice,
} from '@src/hooks/ledger/useReceiptReadingChoice';
import { ListRow, OptionSheet } from '@src/ui';

/** The settings row that changes the remembered answer to "Send to AI reading?". */
export function ReceiptReadingRow() {
  const { t } = useTranslation('ledger');
  const { choice, saveChoice } = useReceiptReadingChoice();
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="receipt-outline"
        title={t('receipt.setting')}
        value={t(`receipt.choices.${choice}`)}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('receipt.setting')}
        message={t('receipt.settingHint')}
        options={READING_CHOICES.map((value) => ({ value, label: t(`receipt.choices.${value}`) }))}
        value={choice}
        onSelect={saveChoice}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
