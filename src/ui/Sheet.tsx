import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useVisibilityTransition } from './useVisibilityTransition';

interface Props extends SheetPanelProps {
  isVisible: boolean;
}

/** A panel that slides up from the bottom. Its content is mounted only while it is shown. */
export function Sheet({ isVisible, ...panelProps }: Props) {
  const { isMounted, progress } = useVisibilityTransition(isVisible);
  if (!isMounted) return null;
  return (
    <Overlay isVisible={isVisible} progress={progress} onClose={panelProps.onClose}>
      <SheetPanel progress={progress} {...panelProps} />
    </Overlay>
  );
}
