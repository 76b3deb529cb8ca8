import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Paper } from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/components/ui/use-navigator';
import { useApplicationState } from '@/lib/state/application-context';
import { SHADOWS } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

export function BoardEmptyState() {
  const { openNewContact, openImport } = useNavigator();
  const hasContacts = useApplicationState((state) => state.contacts.size > 0);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <Paper colour="yellow" tilt={-3} style={styles.note}>
        <PinHead colour="coral" size={32} />
        <Text
          role="heading"
          variant="screenTitle"
          colour="onPaper"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          Pin people here
        </Text>
        <Text variant="caption" colour="onPaperMuted">
          {hasContacts
            ? 'Tap the push-pin beside anyone in your Index, or add someone new.'
            : 'Keep the people who matter where you can see them.'}
        </Text>
      </Paper>
      <View style={styles.buttons}>
        <Button
          title="Add contact"
          icon={Plus}
          style={styles.button}
          onPress={() => openNewContact({ isPinned: true })}
        />
        <Button
          title="Import from phone"
          icon={Download}
          variant="secondary"
          style={styles.button}
          onPress={openImport}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 20,
  },
  note: {
    width: 232,
    gap: 6,
    paddingHorizontal: 22,
    paddingTop: 32,
    paddingBottom: 22,
  },
  title: { lineHeight: 35 },
  buttons: { width: 240, gap: 12 },
  button: { boxShadow: SHADOWS.paper },
});
