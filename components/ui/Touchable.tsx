import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const CHOICE_ROLES: PressableProps['role'][] = ['radio', 'checkbox', 'switch', 'tab'];

/** The base of every control: thumb-sized, dimmed when pressed, with a light haptic on a choice. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  const { haptics } = useServices();

  function press(event: GestureResponderEvent) {
    if (CHOICE_ROLES.includes(role)) haptics.tap();
    onPress?.(event);
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
