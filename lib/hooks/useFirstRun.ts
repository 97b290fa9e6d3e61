import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { updatePreferences } from '@/lib/services/preferences';
import type { PlatformDependencies } from '@/types/dependencies';

import { useDependencies } from './useDependencies';
import { useServiceMutation } from './useService';
import { usePreferences } from './useSettings';

export type FirstRunStep = 'disclaimer' | 'healthAccess' | 'withings' | 'notifications';

interface FirstRun {
  steps: FirstRunStep[];
  stepIndex: number;
  /** Shows the next step, or ends the first run after the last one. */
  completeStep: () => void;
}

/** Leaves out a source that this phone or this build cannot use. */
function listSteps({ healthStore, cloud }: PlatformDependencies): FirstRunStep[] {
  const sourceSteps: FirstRunStep[] = [];
  if (healthStore.isAvailable()) sourceSteps.push('healthAccess');
  if (cloud) sourceSteps.push('withings');
  return ['disclaimer', ...sourceSteps, 'notifications'];
}

/** An interrupted first run resumes after the disclaimer if that was accepted. */
export function useFirstRun(): FirstRun {
  const steps = listSteps(useDependencies());
  const { data: preferences } = usePreferences();
  const [stepIndex, setStepIndex] = useState(preferences?.disclaimerAcceptedAt ? 1 : 0);
  const { mutate: completeFirstRun } = useServiceMutation((dependencies) =>
    updatePreferences(dependencies, { firstRunCompletedAt: dependencies.getNow() }),
  );

  function completeStep(): void {
    if (stepIndex === steps.length - 1) completeFirstRun();
    else setStepIndex(stepIndex + 1);
  }

  return { steps, stepIndex, completeStep };
}

export function useAcceptDisclaimer(onSuccess: () => void): UseMutationResult<void, Error, void> {
  return useServiceMutation(
    (dependencies) =>
      updatePreferences(dependencies, { disclaimerAcceptedAt: dependencies.getNow() }),
    { onSuccess },
  );
}
