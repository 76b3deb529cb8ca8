import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useForegroundListener } from '@/components/ui/use-foreground-listener';
import type { Services } from '@/lib/device/services';
import { loadData, refreshToday } from '@/lib/state/actions/data-actions';
import { createApplication } from '@/lib/state/application';
import { ApplicationContext } from '@/lib/state/application-context';
import { ColorSchemeContext } from '@/lib/theme/theme';

interface ApplicationProviderProps {
  services: Services;
  children: ReactNode;
}

/** Creates the application, loads its data and provides it with the colour scheme. */
export function ApplicationProvider({
  services,
  children,
}: ApplicationProviderProps) {
  const [app] = useState(() => createApplication(services));
  const appearance = useStore(app.state, (state) => state.settings.appearance);
  const today = useStore(app.state, (state) => state.today);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void loadData(app);
  }, [app]);

  useForegroundListener((isInForeground) => {
    if (isInForeground) refreshToday(app);
    else void app.writeQueue.flush();
  });

  useEffect(() => {
    const nextMidnight = new Date(today).setHours(24, 0, 1);
    const timeout = setTimeout(
      () => refreshToday(app),
      nextMidnight - app.services.getCurrentDate().getTime(),
    );
    return () => clearTimeout(timeout);
  }, [app, today]);

  useEffect(
    () => app.services.setSystemAppearance(appearance),
    [app, appearance],
  );

  return (
    <ApplicationContext value={app}>
      <ColorSchemeContext
        value={appearance === 'system' ? systemColorScheme : appearance}
      >
        {children}
      </ColorSchemeContext>
    </ApplicationContext>
  );
}
