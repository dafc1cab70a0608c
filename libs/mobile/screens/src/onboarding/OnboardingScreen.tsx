import { useState, type ReactElement } from 'react';
import { IntroductionStep } from './IntroductionStep';
import { PackChoiceStep } from './PackChoiceStep';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'introduction' | 'packChoice'>('introduction');
  const [packIds, setPackIds] = useState<string[]>([]);
  if (step === 'introduction') {
    return <IntroductionStep onFinish={() => setStep('packChoice')} />;
  }
  return (
    <PackChoiceStep
      packIds={packIds}
      onChange={setPackIds}
      onBack={() => setStep('introduction')}
    />
  );
}
