import { Card } from './Card';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps {
  controller: SheetController;
  title?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ controller, title, actions }: ActionSheetProps) {
  return (
    <Sheet {...controller.sheetProps} title={title}>
      <Card>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            label={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
            subtitle={action.description}
            leading={<IconTile glyph={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />}
            hasChevron={false}
            onPress={() => controller.closeThen(action.onPress)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
