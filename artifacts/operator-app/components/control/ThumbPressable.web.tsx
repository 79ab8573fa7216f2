import type { ReactElement, TouchEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import type { ThumbPressableProps } from './ThumbPressable';

/** A browser makes no click of a tap while another finger is down, so this reads the touch. */
export function ThumbPressable({
  label,
  onPress,
  disabled,
  checked,
  ...rest
}: ThumbPressableProps): ReactElement {
  const onTouchEnd = (responderEvent: GestureResponderEvent): void => {
    const event = responderEvent as unknown as TouchEvent;
    // Or a lone finger would press twice: now, and with its click.
    if (event.cancelable) event.preventDefault();
    const button = event.currentTarget;
    const liftedOnButton = Array.from(event.changedTouches).some(({ clientX, clientY }) =>
      button.contains(document.elementFromPoint(clientX, clientY)),
    );
    if (liftedOnButton && !disabled) onPress();
  };

  return (
    <Touchable
      {...rest}
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      onTouchEnd={onTouchEnd}
    />
  );
}
