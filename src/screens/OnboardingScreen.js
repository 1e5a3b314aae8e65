import {useState} from 'react';
import {FirstCatStep} from '../components/onboarding/FirstCatStep';
import {WelcomeStep} from '../components/onboarding/WelcomeStep';
import {useCatForm} from '../hooks/useCatForm';

export const OnboardingScreen = () => {
  const [hasSeenDisclaimer, setHasSeenDisclaimer] = useState(false);
  const form = useCatForm();
  return hasSeenDisclaimer ? (
    <FirstCatStep form={form} onBack={() => setHasSeenDisclaimer(false)} />
  ) : (
    <WelcomeStep onContinue={() => setHasSeenDisclaimer(true)} />
  );
};
