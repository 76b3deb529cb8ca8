import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { createThemedStyles } from '@/lib/theme/theme';

/** A warning about the control above it. Screen readers announce it. */
export function FieldWarning({ message }: { message: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.container}>
      <Icon icon={TriangleAlert} size={16} colour="warning" />
      <Text variant="caption" colour="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colours.warningBackground,
  },
  message: { flex: 1 },
}));
