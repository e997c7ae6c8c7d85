import { useContext } from 'react';
import { ServicesContext } from '../contexts';
import type { GuideServices } from '../services';

export function useServices(): GuideServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
