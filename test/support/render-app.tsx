import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import {
  AppState,
  BackHandler,
  Platform,
  type AppStateStatus,
} from 'react-native';

import { ApplicationProvider } from '@/components/shell/application-provider';
import type { Services } from '@/lib/device/services';
import {
  createMemoryStore,
  type InitialRecords,
  type MemoryStore,
} from '@/test/support/memory-store';
import { createTestServices } from '@/test/support/test-services';

interface RenderAppOptions {
  records?: InitialRecords;
  /** Replaces `records`. */
  store?: MemoryStore;
  services?: Partial<Services>;
  url?: string;
  /** Called for each React commit. */
  onCommit?: () => void;
}

/** Advances the fake timers by `milliseconds` and settles the promises they start. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Tracks the listeners that the app adds to `emitter` from now on, oldest first. */
function trackListeners(emitter: {
  addEventListener: (...args: any[]) => unknown;
}) {
  const listeners = new Set<(...args: unknown[]) => unknown>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Launches the whole app with test services and waits until its data has loaded. */
export async function renderApp(options: RenderAppOptions = {}) {
  const store = options.store ?? createMemoryStore(options.records);
  const services = createTestServices({ store, ...options.services });
  const appStateListeners = trackListeners(AppState);
  const backListeners = trackListeners(BackHandler);

  const view = renderRouter('./app', {
    initialUrl: options.url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => options.onCommit?.()}>
        <ApplicationProvider services={services}>
          {children}
        </ApplicationProvider>
      </Profiler>
    ),
  });
  await advanceTime();
  await advanceTime(50);

  return {
    store,
    services,
    getPathname: view.getPathname,
    async setAppState(status: AppStateStatus) {
      await act(async () =>
        appStateListeners.forEach((listener) => listener(status)),
      );
    },
    /** Android's Back. The iOS preset has no such event. */
    async pressHardwareBack() {
      await act(async () =>
        [...backListeners].reverse().some((listener) => listener()),
      );
      await advanceTime();
    },
    /** Launches again on a copy of the stored data. What unmounting writes is not in it. */
    async restart(url?: string) {
      const records = {
        contacts: store.getRecords('contacts'),
        labels: store.getRecords('labels'),
        contactLabels: store.getRecords('contactLabels'),
        memos: store.getRecords('memos'),
        settings: store.getRecords('settings'),
      };
      view.unmount();
      return renderApp({ records, services: options.services, url });
    },
  };
}

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function queryTab(name: string) {
  return screen.queryByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function openTab(name: 'Board' | 'Index' | 'Labels' | 'Memos') {
  fireEvent.press(queryTab(name)!);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

export async function performAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
