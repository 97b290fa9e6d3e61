import type { ComponentProps, ReactElement } from 'react';

import { EcgIllustration } from '@/components/illustrations/EcgIllustration';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';

/** A whole screen for a state in which the rest of the app cannot be shown. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <Header title={<Logo />} leading={null} />
      <ScrollContent>
        <EmptyState illustration={<EcgIllustration />} {...props} />
      </ScrollContent>
    </Screen>
  );
}
