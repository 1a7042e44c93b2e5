import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { PhotoField } from '@src/components/media/PhotoField';
import type { ReceiptReading } from '@src/hooks/ledger/useReceiptReading';
import type { MediaSummary } from '@src/lib/api/generated';

import { ConsentSheet } from './ConsentSheet';

interface Props {
  value: MediaSummary | null;
  currency: string;
  reading: ReceiptReading;
  onChange: (receipt: MediaSummary | null) => void;
}

/** An entry's receipt photo, as a card's row. A new photo starts a reading. */
export function ReceiptField({ value, currency, reading, onChange }: Props) {
  const { t } = useTranslation('ledger');
  const { files, receiptReader } = useAdapters();
  const { state } = reading;
  const needsRecognizer =
    state.status === 'asking' || (state.status === 'reading' && state.readerName === 'device');

  async function changePhoto(photo: MediaSummary | null) {
    Keyboard.dismiss();
    reading.cancelReading();
    onChange(photo);
    const uri = photo && (await files.findAttachmentUri(photo.id, 'original'));
    if (uri) reading.startReading({ uri, currency });
  }

  return (
    <>
      <PhotoField value={value} addLabel={t('receipt.add')} onChange={changePhoto} />
      {needsRecognizer && <receiptReader.RecognizerView />}
      <ConsentSheet
        isVisible={state.status === 'asking'}
        onAnswer={(readerName) =>
          state.status === 'asking' && reading.readPhoto(state.photo, readerName)
        }
        onClose={reading.cancelReading}
      />
    </>
  );
}
