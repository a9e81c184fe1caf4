import { Gesture } from 'react-native-gesture-handler';

/** A drag scrubs once it is this far sideways, and scrolls if it gets this far up or down first. */
const DRAG_THRESHOLD = 8;

/** Calls `onScrub` for a tap on a chart and throughout a sideways drag. */
export function createScrubGesture(testId: string, onScrub: (position: { x: number }) => void) {
  return Gesture.Race(
    Gesture.Pan()
      .withTestId(testId)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(onScrub)
      .onUpdate(onScrub),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onScrub),
  );
}
