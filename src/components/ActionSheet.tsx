import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetState } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetState {
  title?: string;
  actions: SheetAction[];
}

/** Calls `onClose`, then the chosen action, which may open another sheet. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
      <Button label={t('cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
