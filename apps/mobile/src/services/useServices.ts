import { createContext, useContext } from 'react';
import type { ConnectedServices } from './connectServices';

export const ServicesContext = createContext<ConnectedServices | null>(null);

export const useServices = (): ConnectedServices => {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app');
  return services;
};
