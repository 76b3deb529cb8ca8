import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ApplicationState } from '@/lib/state/application-state';
import type { Application } from '@/lib/state/application';

export const ApplicationContext = createContext<Application | undefined>(
  undefined,
);

export function useApplication(): Application {
  const app = use(ApplicationContext);
  if (!app)
    throw new Error('useApplication requires an ApplicationContext provider');
  return app;
}

/** `selector` must return the same reference for the same state. See `useShallow`. */
export function useApplicationState<Selected>(
  selector: (state: ApplicationState) => Selected,
): Selected {
  return useStore(useApplication().state, selector);
}
