import { StyleSheet, View } from 'react-native';

import { Paper } from '@/components/ui/paper';
import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';

export function PrivacyNote() {
  return (
    <View style={styles.container}>
      <Paper colour="yellow" tilt={-0.8} style={styles.paper}>
        <Text role="heading" variant="cardName" colour="onPaper">
          It all stays on this phone
        </Text>
        <Text colour="onPaperMuted">
          Your contacts, notes, labels and memos are saved here and nowhere
          else. There is no account, and nothing is sent or backed up.
        </Text>
        <Text variant="bodyMedium" colour="onPaper">
          If you uninstall Pinfolk or lose this phone, they are gone for good.
        </Text>
      </Paper>
      <Tape colour="coral" tilt={2} style={styles.tape} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 12, paddingBottom: 8, paddingHorizontal: 4 },
  paper: { gap: 8, padding: 18, paddingTop: 24 },
  tape: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 92,
    height: 24,
  },
});
