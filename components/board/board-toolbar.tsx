import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FloatingBar } from '@/components/ui/floating-bar';
import { useNavigator } from '@/components/ui/use-navigator';
import {
  arrangeCardsInGrid,
  randomizeCardTilts,
} from '@/lib/state/actions/board-actions';
import type { Application } from '@/lib/state/application';
import { useApplication } from '@/lib/state/application-context';

/** From the bottom of the cork to the top of the toolbar. */
export const TOOLBAR_CLEARANCE = 70;

export function BoardToolbar() {
  const app = useApplication();
  const { openNewContact } = useNavigator();

  function runWithHaptic(action: (app: Application) => void) {
    app.services.playHaptic('light');
    action(app);
  }

  return (
    <FloatingBar style={styles.bar}>
      <Button
        title="Tidy"
        icon={LayoutGrid}
        variant="plain"
        size="compact"
        style={styles.button}
        onPress={() => runWithHaptic(arrangeCardsInGrid)}
      />
      <Button
        title="Shuffle"
        icon={Shuffle}
        variant="plain"
        size="compact"
        style={styles.button}
        onPress={() => runWithHaptic(randomizeCardTilts)}
      />
      <Button
        title="Add"
        icon={Plus}
        size="compact"
        style={styles.addButton}
        onPress={() => openNewContact({ isPinned: true })}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { bottom: 16 },
  button: { flexShrink: 1, gap: 6, paddingHorizontal: 11 },
  addButton: { gap: 6, paddingHorizontal: 14 },
});
