import {
  ActionButton,
  CardFan,
  EmptyView,
  HeaderAction,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

const PROBLEM_TEXTS = {
  noText: {
    title: 'No text found',
    message: 'Move closer, hold the phone steady, and turn on the torch if the light is poor.',
  },
  failed: {
    title: 'The text couldn’t be read',
    message:
      'Take another photo, or attach this one. Holdall tries to read it again after you save.',
  },
};

export type RecognitionProblem = keyof typeof PROBLEM_TEXTS;

interface RecognitionProblemViewProps {
  problem: RecognitionProblem;
  onRetake: () => void;
  onAttach: () => void;
  onClose: () => void;
}

export function RecognitionProblemView({
  problem,
  onRetake,
  onAttach,
  onClose,
}: RecognitionProblemViewProps): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader
        variant="bar"
        title="Scan text"
        leading={<HeaderAction label="Cancel" onPress={onClose} />}
      />
      <ScreenScrollView>
        <EmptyView
          illustration={<CardFan center={{ icon: ScanText, tint: 'orange' }} />}
          {...PROBLEM_TEXTS[problem]}
        >
          <ActionButton label="Retake" onPress={onRetake} />
          <ActionButton label="Attach it anyway" variant="secondary" onPress={onAttach} />
        </EmptyView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
