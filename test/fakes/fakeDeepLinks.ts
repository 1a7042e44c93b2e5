import type { DeepLinks } from '@src/adapters/deepLinks';
import { Emitter } from '@src/lib/async/emitter';

export class FakeDeepLinks implements DeepLinks {
  launchUrl: string | null = null;
  readonly onUrl = new Emitter<string>();

  subscribeToUrls(listener: (url: string) => void) {
    if (this.launchUrl) listener(this.launchUrl);
    return this.onUrl.subscribe(listener);
  }
}
