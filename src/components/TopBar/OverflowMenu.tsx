import { useCallback, useState, type ReactElement } from 'react';
import { Menu } from 'react-native-paper';
import { useBack } from '../../hooks/useBack';
import { shieldFromSecondTap } from '../../store/shieldStore';
import { BarButton } from './BarButton';
import type { Control } from './controls';

interface Props {
  controls: Control[];
  /** The bar's lower right corner. */
  anchor: { x: number; y: number };
}

function OpenMenu({ controls, anchor, onClose }: Props & { onClose: () => void }): ReactElement {
  // Paper's menu closes on Back too, but lets the press go on to close the app.
  useBack(onClose);
  return (
    <Menu visible anchor={anchor} onDismiss={onClose}>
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
            onClose();
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

export function OverflowMenu(props: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const show = useCallback((isShown: boolean) => {
    shieldFromSecondTap();
    setIsOpen(isShown);
  }, []);
  const close = useCallback(() => show(false), [show]);
  return (
    <>
      <BarButton label="More" icon="dots-vertical" onPress={() => show(true)} />
      {isOpen && <OpenMenu {...props} onClose={close} />}
    </>
  );
}
