import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type Side = 'left' | 'right';

// `fireGestureHandler` always ends its gesture, so a thumb that stays down calls the handlers.
const stick = (side: Side) => getByGestureTestId(`stick-${side}`).handlers;
const widthOf = (id: string) => StyleSheet.flatten(screen.getByTestId(id).props.style).width;

export const thumb = {
  down: (side: Side) => stick(side).onBegin({}),
  /** In stick travel: rightwards and upwards, −1 to 1. */
  move(side: Side, right: number, up: number) {
    const travel = (widthOf(`stick-${side}`) - widthOf(`knob-${side}`)) / 2;
    stick(side).onUpdate({ translationX: right * travel, translationY: -up * travel });
  },
  push(side: Side, right: number, up: number) {
    thumb.down(side);
    thumb.move(side, right, up);
  },
  lift: (side: Side) => stick(side).onFinalize({}),
  /** Taps one of the buttons beside the sticks. */
  async tap(name: string) {
    await screen.findByRole('button', { name, disabled: false });
    act(() => fireGestureHandler(getByGestureTestId(name)));
  },
};
