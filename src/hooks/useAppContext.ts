import {type Context, createContext, useContext} from 'react';

import type {DeviceAdapters} from '../adapters/deviceAdapters';
import type {AppServices} from '../services/appServices';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);
export const ServicesContext = createContext<AppServices | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component.`);
  }
  return value;
}

export function useAdapters(): DeviceAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
