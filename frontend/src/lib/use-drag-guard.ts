import { useSharedValue } from 'react-native-reanimated';

/**
 * A mouse drag ends with a click on the element where it began. Pass `startDrag` and `finishDrag`
 * to a pan gesture, and ignore presses while `isDragging()`.
 */
export function useDragGuard() {
  const hasActiveDrag = useSharedValue(false);
  return {
    startDrag: () => hasActiveDrag.set(true),
    // The click is dispatched before the timer fires.
    finishDrag: () => void setTimeout(() => hasActiveDrag.set(false)),
    isDragging: () => hasActiveDrag.get(),
  };
}
