import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface ThumbPadProps extends ViewProps {
  testID: string;
  onThumbDown: () => void;
  /** In points from where the thumb came down: rightwards and downwards. */
  onThumbMove: (dx: number, dy: number) => void;
  /** The thumb lifted, or the system took the touch away. */
  onThumbUp: () => void;
}

/** Follows one thumb, whatever other fingers do elsewhere. */
export function ThumbPad({
  onThumbDown,
  onThumbMove,
  onThumbUp,
  ...view
}: ThumbPadProps): ReactElement {
  const pan = Gesture.Pan()
    .withTestId(view.testID)
    .minDistance(0)
    .maxPointers(1)
    // The link lives on the JavaScript thread.
    .runOnJS(true)
    .onBegin(onThumbDown)
    .onUpdate(({ translationX, translationY }) => onThumbMove(translationX, translationY))
    .onFinalize(onThumbUp);

  return (
    <GestureDetector gesture={pan}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
