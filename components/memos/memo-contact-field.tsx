import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useContactName } from '@/components/memos/use-contact-name';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface MemoContactFieldProps {
  contactId: string | null;
  onPress: () => void;
  onUnlink: () => void;
}

export function MemoContactField({
  contactId,
  onPress,
  onUnlink,
}: MemoContactFieldProps) {
  const contactName = useContactName(contactId);
  return (
    <Panel style={styles.field}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon icon={contactName ? User : UserPlus} colour="primary" />
        <View style={styles.text}>
          {contactName ? (
            <>
              <Text variant="caption" colour="textMuted">
                Linked to
              </Text>
              <Text variant="rowName" numberOfLines={2}>
                {contactName}
              </Text>
            </>
          ) : (
            <Text variant="bodyMedium">Link a person</Text>
          )}
        </View>
        {!contactName && <Icon icon={ChevronRight} colour="textMuted" />}
      </Touchable>
      {contactName && (
        <IconButton
          label={`Unlink ${contactName}`}
          icon={X}
          variant="plain"
          onPress={onUnlink}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  button: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
