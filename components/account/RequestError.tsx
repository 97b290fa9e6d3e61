import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { describeCloudError } from './describeCloudError';

interface RequestErrorProps {
  title: string;
  error: Error | null;
}

export function RequestError({ title, error }: RequestErrorProps): ReactElement | null {
  const { t } = useLocalizer();
  const message = error && describeCloudError(t, getCloudErrorReason(error));
  useAnnouncement(message);
  useEffect(() => {
    if (message) Keyboard.dismiss();
  }, [message]);
  return message ? (
    <Notice icon={CircleAlert} tone="destructive" title={title} message={message} />
  ) : null;
}
