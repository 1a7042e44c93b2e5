import { View } from 'react-native';
import { create } from 'zustand';

import type { DeviceReceiptReader, ReceiptRequest } from './receiptReader';
import ReceiptRecognizer from './receiptRecognizer/ReceiptRecognizer';
import { shrinkReceiptPhoto } from './receiptRecognizer/shrinkReceiptPhoto';

interface Job extends Pick<ReceiptRequest, 'currency' | 'onProgress'> {
  imageDataUri: string;
  resolve: (amountText: string | null) => void;
  reject: (error: Error) => void;
}

const useJob = create<{ job: Job | null }>(() => ({ job: null }));

function RecognizerView() {
  const job = useJob((state) => state.job);
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px overflow-hidden opacity-0">
      <ReceiptRecognizer
        imageDataUri={job?.imageDataUri ?? null}
        currency={job?.currency ?? null}
        onProgress={async (fraction) => job?.onProgress(fraction)}
        onResult={async (amountText) => job?.resolve(amountText)}
        onError={async (message) => job?.reject(new Error(message))}
      />
    </View>
  );
}

/** tesseract.js in a DOM component, since Hermes has no WebAssembly. It reads one photo at a time. */
export const phoneReceiptReader: DeviceReceiptReader = {
  RecognizerView,

  shrinkPhoto: async (uri) => (await shrinkReceiptPhoto(uri)).uri,

  async readReceipt({ uri, currency, signal, onProgress }) {
    const { base64 } = await shrinkReceiptPhoto(uri, { base64: true });
    const imageDataUri = `data:image/jpeg;base64,${base64}`;
    return new Promise<string | null>((resolve, reject) => {
      const rejectAborted = () => reject(new Error('The receipt reading was aborted'));
      if (signal.aborted) return rejectAborted();
      signal.addEventListener('abort', rejectAborted);
      useJob.setState({ job: { imageDataUri, currency, onProgress, resolve, reject } });
    }).finally(() => {
      if (useJob.getState().job?.onProgress === onProgress) useJob.setState({ job: null });
    });
  },
};
