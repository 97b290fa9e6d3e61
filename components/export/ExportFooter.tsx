import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { ExportController } from '@/lib/hooks/useExport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ExportPreview } from '@/lib/services/export/preview';
import type { ExportRequest } from '@/lib/services/export/types';

import { ExportProgress } from './ExportProgress';

interface ExportFooterProps {
  controller: ExportController;
  request: ExportRequest;
  /** `null` when no recording matches, and `undefined` until that is known. */
  preview: ExportPreview | null | undefined;
}

/** Scrolls, so that large text cannot push the button below it off the screen. */
function Warning({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView className="max-h-48 grow-0 rounded-xl" alwaysBounceVertical={false}>
      <Notice icon={TriangleAlert} tone="warning" title={title} message={message} />
    </ScrollView>
  );
}

export function ExportFooter({ controller, request, preview }: ExportFooterProps): ReactElement {
  const { t } = useLocalizer();
  const { state, startExport, shareFile, cancelExport } = controller;
  const fileType = preview?.fileType ?? (request.format === 'json' ? 'json' : 'pdf');
  return (
    <Footer>
      {state.status === 'idle' && (
        <Button
          icon={Share}
          label={t('export.create', { fileType: fileType.toUpperCase() })}
          disabled={preview === null}
          onPress={() => startExport(request)}
        />
      )}
      {state.status === 'running' && <ExportProgress onCancel={cancelExport} />}
      {state.status === 'failed' && (
        <>
          <Warning
            title={t(`export.failures.${state.cause}.title`)}
            message={t(`export.failures.${state.cause}.body`)}
          />
          <Button label={t('common.retry')} onPress={() => startExport(request)} />
        </>
      )}
      {state.status === 'damaged' && (
        <>
          <Warning
            title={t('export.damaged.title', { count: state.result.damagedCount })}
            message={t('export.damaged.body')}
          />
          <Button
            icon={Share}
            label={t('export.damaged.action')}
            onPress={() => shareFile(state.result.file)}
          />
        </>
      )}
    </Footer>
  );
}
