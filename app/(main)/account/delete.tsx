import type { ReactElement } from 'react';

import { DeleteCloudDataScreen } from '@/components/account/DeleteCloudDataScreen';

export default function DeleteCloudDataRoute(): ReactElement {
  return <DeleteCloudDataScreen />;
}
