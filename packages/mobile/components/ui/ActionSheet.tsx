import { router, type Href } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/tokens';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

/** Opens a screen, which needs no wait for the menu to close. */
export interface MenuLink extends Omit<MenuAction, 'onPress'> {
  href: Href;
}

interface MenuProps {
  title: string;
  /** `false` is skipped, so an entry can be written `isAdmin && {…}`. */
  actions: readonly (MenuAction | MenuLink | false)[];
}

/** A menu. The chosen action runs once the sheet has gone, so it may open any other overlay. */
export function ActionSheet({
  actions,
  ...sheet
}: MenuProps & { open: boolean; onClose: () => void }): ReactElement {
  const chosen = useRef<MenuAction>(null);
  const runChosen = (): void => {
    chosen.current?.onPress();
    chosen.current = null;
  };
  return (
    <Sheet {...sheet} onClosed={runChosen}>
      <View style={{ marginHorizontal: -space.lg }}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.destructive ? 'danger' : 'neutral'}
              disabled={action.disabled}
              chevron={false}
              onPress={() => {
                sheet.onClose();
                if ('href' in action) router.push(action.href);
                else chosen.current = action;
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** A three-dot button with its menu. */
export function MenuButton({ label, ...menu }: MenuProps & { label?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('moreActions')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...menu} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
