import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';

import { Disclaimer } from './Disclaimer';
import { MeasureSummary } from './MeasureSummary';
import { useIsCompact } from './useIsCompact';

interface TabPageProps {
  /** Whether the compact layout starts with the summary, which otherwise lies above the tabs. */
  hasSummary?: boolean;
  /** Full-width lines above the content. */
  banners?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  actions?: ReactElement;
  children: ReactNode;
}

export function TabPage({
  hasSummary = true,
  banners,
  actions,
  children,
}: TabPageProps): ReactElement {
  const isCompact = useIsCompact();
  const hasFooter = actions !== undefined || !isCompact;
  return (
    <>
      <ScrollContent isAboveFooter={hasFooter} className="gap-0 p-0">
        {isCompact && hasSummary && <MeasureSummary className="border-b border-border py-2" />}
        {banners}
        <View className="grow gap-3 px-4 py-3">
          {children}
          {isCompact && <Disclaimer />}
        </View>
      </ScrollContent>
      {hasFooter && (
        <Footer>
          {actions}
          {!isCompact && <Disclaimer />}
        </Footer>
      )}
    </>
  );
}
