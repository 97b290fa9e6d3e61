import type { ComponentType, ReactElement } from 'react';

import { DisclaimerStep } from '@/components/firstRun/DisclaimerStep';
import { HealthAccessStep } from '@/components/firstRun/HealthAccessStep';
import { NotificationsStep } from '@/components/firstRun/NotificationsStep';
import { StepProgress } from '@/components/firstRun/StepProgress';
import { Screen } from '@/components/layout/Screen';
import { WithingsStep } from '@/components/withings/WithingsStep';
import { type FirstRunStep, useFirstRun } from '@/lib/hooks/useFirstRun';

const STEP_COMPONENTS: Record<FirstRunStep, ComponentType<{ onDone: () => void }>> = {
  disclaimer: DisclaimerStep,
  healthAccess: HealthAccessStep,
  withings: WithingsStep,
  notifications: NotificationsStep,
};

export default function WelcomeRoute(): ReactElement {
  const { steps, stepIndex, completeStep } = useFirstRun();
  const Step = STEP_COMPONENTS[steps[stepIndex]];
  return (
    <Screen className="bg-card">
      <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
      <Step onDone={completeStep} />
    </Screen>
  );
}
