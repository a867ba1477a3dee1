import type { ReactNode } from 'react';

import { ListCard } from './card';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import type { Action } from './text-button';

interface MenuItem extends Action {
  readonly icon: IconName;
  readonly description?: string;
  readonly color?: 'danger';
}

interface MenuSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  readonly onClose: () => void;
}

/** A sheet that offers a few actions. */
export function MenuSheet({ isOpen, title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ListCard>
        {items.map(({ label, icon, description, color, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={color}
            subtitle={description}
            trailing={<Icon name={icon} size={22} color={color} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
