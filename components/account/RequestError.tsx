import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { describeCloudError } from './describeCloudError';

interface RequestErrorProps {
  title: string;
  error: Error | null;
}

export function RequestError({ title, error }: RequestErrorProps): ReactElement | null {
  const { t } = useLocalizer();
  const message = error && describeCloudError(t, getCloudErrorReason(error));
  useEffect(() => {
    if (!message) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Notice icon={CircleAlert} tone="destructive" title={title} message={message} />
  ) : null;
}
