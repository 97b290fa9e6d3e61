import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { useExport, useExportPreview } from '@/lib/hooks/useExport';

import { ExportFooter } from './ExportFooter';
import { createRequest, type ExportOptions } from './exportOptions';
import { FormatSection } from './FormatSection';
import { IncludeSection } from './IncludeSection';
import { PreviewCard } from './PreviewCard';
import { ScopeSection } from './ScopeSection';

export function ExportForm({ initialOptions }: { initialOptions: ExportOptions }): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const request = createRequest(options);
  const previewQuery = useExportPreview(request);
  const controller = useExport();
  const isRunning = controller.state.status === 'running';

  /** A file that was made with other options must never be shared. */
  function changeOptions(changes: Partial<ExportOptions>): void {
    controller.cancelExport();
    setOptions({ ...options, ...changes });
  }

  return (
    <>
      <ScrollContent isAboveFooter>
        <PreviewCard query={previewQuery} scopeKind={options.scopeKind} />
        <View
          aria-hidden={isRunning}
          className={mergeClasses('gap-3', isRunning && 'opacity-40')}
          style={{ pointerEvents: isRunning ? 'none' : 'auto' }}
        >
          <ScopeSection options={options} onChange={changeOptions} />
          <FormatSection
            options={options}
            onChange={changeOptions}
            isZip={previewQuery.data?.fileType === 'zip'}
          />
          <IncludeSection options={options} onChange={changeOptions} />
        </View>
      </ScrollContent>
      <ExportFooter controller={controller} request={request} preview={previewQuery.data} />
    </>
  );
}
