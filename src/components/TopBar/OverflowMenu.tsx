import { useEffect, type ReactElement } from 'react';
import { Menu } from 'react-native-paper';
import { useBack } from '../../hooks/useBack';
import { useViewStore } from '../../store/views/viewStore';
import { BarButton } from './BarButton';
import type { Control } from './controls';

interface Props {
  controls: Control[];
  /** The bar's lower right corner. */
  anchor: { x: number; y: number };
}

const open = (): void => useViewStore.setState({ isMenuOpen: true });
const close = (): void => useViewStore.setState({ isMenuOpen: false });

function OpenMenu({ controls, anchor }: Props): ReactElement {
  // Paper's menu closes on Back too, but lets the press go on to close the app.
  useBack(close);
  return (
    <Menu visible anchor={anchor} onDismiss={close}>
      {controls.map(({ label, icon, onPress, isOn, isDisabled }) => (
        <Menu.Item
          key={label}
          title={label}
          accessibilityLabel={label}
          accessibilityState={{ checked: isOn }}
          leadingIcon={icon}
          trailingIcon={
            isOn === undefined ? undefined : `checkbox-${isOn ? 'marked' : 'blank-outline'}`
          }
          disabled={isDisabled}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

export function OverflowMenu(props: Props): ReactElement {
  const isOpen = useViewStore((state) => state.isMenuOpen);
  // A wider window does away with the menu, open or not.
  useEffect(() => close, []);
  return (
    <>
      <BarButton label="More" icon="dots-vertical" onPress={open} />
      {isOpen && <OpenMenu {...props} />}
    </>
  );
}
