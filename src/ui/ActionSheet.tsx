import { CardGroup } from './CardGroup';
import type { LabelledAction } from './labelledAction';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends LabelledAction {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Props {
  isVisible: boolean;
  title?: string;
  message?: string;
  actions: readonly SheetAction[];
  /** Also called before an action's `onPress`, so that the action can open another sheet. */
  onClose: () => void;
}

/** A sheet with a menu of actions. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      <CardGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
