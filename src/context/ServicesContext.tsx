// Gives components the services and the platform's views that the entry point
// passed to App.

import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { PlatformViews } from '../platform/views';
import type { Services } from '../services/createServices';

type ServicesContextValue = Services & { views: PlatformViews };

interface Props {
  services: Services;
  views: PlatformViews;
  children: ReactNode;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

export function ServicesProvider({
  services,
  views,
  children,
}: Props): ReactNode {
  const value = useMemo(() => ({ ...services, views }), [services, views]);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices(): ServicesContextValue {
  const value = useContext(ServicesContext);
  if (!value) throw new Error('useServices requires a ServicesProvider');
  return value;
}
