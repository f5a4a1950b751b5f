import type { Services } from './types';

let registeredServices: Services | null = null;

export function registerServices(services: Services): void {
  registeredServices = services;
}

/** For code outside React. Components call `useServices`. */
export function getServices(): Services {
  if (!registeredServices) {
    throw new Error('getServices was called before registerServices');
  }
  return registeredServices;
}
