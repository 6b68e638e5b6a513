import { createContext, use } from 'react';

import type { AppServices, RegisterServices } from '../domain/register/registerServices';

export interface RegisterLifecycle {
  /** Closes the connection, opens the live generation and mounts every screen anew. */
  reopenRegister: () => void;
}

export const AppServicesContext = createContext<AppServices | null>(null);
export const RegisterServicesContext = createContext<RegisterServices | null>(null);
export const RegisterLifecycleContext = createContext<RegisterLifecycle | null>(null);

function requireProvided<Value>(value: Value | null, contextName: string): Value {
  if (value === null) throw new Error(`No ancestor provides ${contextName}`);
  return value;
}

/** Also available on the start-up error screen. */
export function useAppServices(): AppServices {
  return requireProvided(use(AppServicesContext), 'AppServicesContext');
}

export function useServices(): RegisterServices {
  return requireProvided(use(RegisterServicesContext), 'RegisterServicesContext');
}

export function useRegisterLifecycle(): RegisterLifecycle {
  return requireProvided(use(RegisterLifecycleContext), 'RegisterLifecycleContext');
}
