import type { ReactNode } from 'react';
import type { AccessibilityProps, NativeSyntheticEvent, StyleProp, ViewProps, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it shows the press and works by keyboard. */
export function Touchable({ role = 'button', onPress, children, ...props }: Props) {
  // In a browser, Enter presses any control but Space only buttons.
  const pressOnSpace = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      if (event.nativeEvent.key !== ' ' || role === 'button' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <TouchableRipple {...props} borderless role={role} onPress={() => onPress()} {...pressOnSpace}>
      <>{children}</>
    </TouchableRipple>
  );
}
