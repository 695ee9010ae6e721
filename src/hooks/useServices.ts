import { createContext, use } from 'react';
import type { AppServices } from '../services/AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('No services were handed in');
  }
  return services;
}
