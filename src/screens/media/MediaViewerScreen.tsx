import { MediaViewer } from '@src/components/media/viewer/MediaViewer';
import type { ScreenProps } from '@src/navigation/routes';

/** Shows the one photo or video of a memo, a message or a ledger entry. */
export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  return <MediaViewer {...route.params} onClose={() => navigation.goBack()} />;
}
