import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { loadData } from '@/lib/state/actions/data-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';

interface ErrorScreenProps extends Omit<
  ComponentProps<typeof EmptyState>,
  'children'
> {
  onRetry?: () => Promise<void>;
}

function ErrorScreen({ onRetry, ...props }: ErrorScreenProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState icon={TriangleAlert} colour="coral" {...props}>
        {onRetry && (
          <Button
            title="Try again"
            icon={RotateCw}
            onPress={() => void onRetry()}
          />
        )}
      </EmptyState>
    </SafeAreaView>
  );
}

export function LoadErrorScreen() {
  const app = useApplication();
  const loadStatus = useApplicationState((state) => state.loadStatus);
  if (loadStatus === 'unsupported-format') {
    return (
      <ErrorScreen
        icon={CircleArrowUp}
        colour="sky"
        title="Update Pinfolk to continue"
        message="Your cards were saved by a newer version of Pinfolk. Nothing has been changed, and they will open once you update the app."
      />
    );
  }
  return (
    <ErrorScreen
      title="Couldn't open your cards"
      message="Pinfolk couldn't read what is saved on this phone. Nothing has been changed. If trying again doesn't help, close the app and reopen it."
      onRetry={() => loadData(app)}
    />
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Pinfolk couldn't show this screen. Everything you saved is still on this phone."
      onRetry={retry}
    />
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
}));
