import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import type { DeviceLocale } from '@/types/device';

import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Returns a new object only when a setting has changed. The time zone and the clock format can
 * change while the app is suspended, and an `Intl.DateTimeFormat` keeps those it was built with.
 */
export function useDeviceLocale(): DeviceLocale {
  const { getDeviceLocale } = useDependencies();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  useForegroundEffect(() => setDeviceLocale(replaceEqualDeep(deviceLocale, getDeviceLocale())));
  return deviceLocale;
}
