import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDragGuard } from '@/lib/use-drag-guard';

/** A drag scrubs once it is this far sideways, and scrolls if it gets this far up or down first. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ScrubAreaProps = Omit<ViewProps, 'children'> & {
  dragTestId: string;
  /** Called for a tap and throughout a sideways drag. */
  onScrub: (x: number, width: number) => void;
  /** Called when a screen reader moves to the next or the previous value. */
  onStep: (step: 1 | -1) => void;
  /** Absolutely positioned buttons over the plot. They take taps; a drag from one still scrubs. */
  renderControls?: (isDragging: () => boolean) => ReactNode;
  children: (width: number) => ReactNode;
};

/** From iOS 26 a swipe anywhere goes back, which would take the drag. The edge swipe remains. */
function useEdgeOnlyBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
}

/** The touch area of a chart. Set its `aria-label` and `aria-value*` props. */
export function ScrubArea({
  dragTestId,
  onScrub,
  onStep,
  renderControls,
  children: renderPlot,
  ...props
}: ScrubAreaProps) {
  const [width, setWidth] = useState(0);
  const { startDrag, finishDrag, isDragging } = useDragGuard();
  useEdgeOnlyBackSwipe();
  const handleScrub = ({ x }: { x: number }) => onScrub(x, width);
  const dragGesture = Gesture.Pan()
    .withTestId(dragTestId)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart((event) => {
      startDrag();
      handleScrub(event);
    })
    .onUpdate(handleScrub)
    .onFinalize(finishDrag);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleScrub);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false}>
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View
            accessible
            // iOS maps role="slider" to no trait, so VoiceOver could not adjust the value.
            accessibilityRole="adjustable"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            {...props}
          >
            {renderPlot(width)}
          </View>
        </GestureDetector>
        {renderControls?.(isDragging)}
      </View>
    </GestureDetector>
  );
}
