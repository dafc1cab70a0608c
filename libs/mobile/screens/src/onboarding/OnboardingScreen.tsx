import { useState, type ReactElement } from 'react';
import { IntroductionStep } from './IntroductionStep';
import { PackChoiceStep } from './PackChoiceStep';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'introduction' | 'packChoice'>('introduction');
  if (step === 'introduction') {
    return <IntroductionStep onFinish={() => setStep('packChoice')} />;
  }
  return <PackChoiceStep onBack={() => setStep('introduction')} />;
}
