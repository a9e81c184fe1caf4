import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useUpdateMe } from '@/hooks/me';
import { Button, Sheet, Text } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsTourSeen, tourSeen } from '@/store/tour-slice';

import { TourIllustration, type TourSubject } from './tour-illustration';

const STEPS: { subject: TourSubject; title: string; text: string }[] = [
  {
    subject: 'sides',
    title: 'Each block is a headline',
    text: 'Bullish news from the last 24 hours stacks above the line. Bearish news hangs below it.',
  },
  {
    subject: 'heaviest',
    title: 'Taller means heavier',
    text: "A block's height is its share of the weight: how firmly it points, times how relevant it is. Tap one to open it.",
  },
  {
    subject: 'net',
    title: 'The middle is the net',
    text: 'Bullish share minus bearish share, from −100 to +100. It shows the news, not what price will do.',
  },
  {
    subject: 'drivers',
    title: 'Busy days group by cause',
    text: 'Tap a label to see its headlines, or a block to open one. Drag along the scale to preview the thin ones.',
  },
];

/** Opens the tour once per account, and records that on the device and on the server. */
export function FirstVisitTour({ isSeenOnServer }: { isSeenOnServer: boolean }) {
  const dispatch = useAppDispatch();
  const isSeenOnDevice = useAppSelector(selectIsTourSeen);
  const [isOpen, setIsOpen] = useState(!isSeenOnServer && !isSeenOnDevice);
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    if (isSeenOnServer) return;
    dispatch(tourSeen());
    updateMe({ body: { tourSeen: true } });
  }, [dispatch, isSeenOnServer, updateMe]);

  return isOpen && <Tour onClose={() => setIsOpen(false)} />;
}

export function Tour({ onClose }: { onClose: () => void }) {
  const [stepIndex, setStepIndex] = useState(0);
  const { subject, title, text } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const showNextStep = () => {
    const nextStep = STEPS[stepIndex + 1];
    setStepIndex(stepIndex + 1);
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(`${nextStep.title}. ${nextStep.text}`);
  };
  return (
    <Sheet
      isVisible
      title="How the scale works"
      subtitle={`Step ${stepIndex + 1} of ${STEPS.length}`}
      onClose={onClose}
      footer={
        <Button
          label={isLastStep ? 'Got it' : 'Next'}
          onPress={isLastStep ? onClose : showNextStep}
        />
      }
    >
      <TourIllustration subject={subject} />
      <View aria-live="polite" className="mx-1 mt-4 min-h-[88px] gap-1">
        <Text variant="heading">{title}</Text>
        <Text tone="muted">{text}</Text>
      </View>
    </Sheet>
  );
}
