import { useState, type ReactElement } from 'react';
import { Menu } from 'react-native-paper';
import { BarButton } from './BarButton';
import type { Control } from './controls';

interface Props {
  controls: Control[];
  /** The bar's lower right corner. */
  anchor: { x: number; y: number };
}

export function OverflowMenu({ controls, anchor }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const item = ({ label, icon, onPress, isOn, isDisabled }: Control): ReactElement => (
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
        setIsOpen(false);
        onPress();
      }}
    />
  );
  return (
    <>
      <BarButton label="More" icon="dots-vertical" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Menu visible anchor={anchor} onDismiss={() => setIsOpen(false)}>
          {controls.map(item)}
        </Menu>
      )}
    </>
  );
}
