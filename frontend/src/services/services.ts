import { createContext, use } from 'react';

import type { BillingService } from './billing-service';
import type { PushService } from './push-service';

/** What each entry point builds and passes in. */
export type Services = {
  apiUrl: string;
  billing: BillingService;
  push: PushService;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires an enclosing ServicesContext provider.');
  return services;
}
