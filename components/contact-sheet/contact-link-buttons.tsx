import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Contact } from '@/lib/contacts/contact-schema';
import { getMailUrl, getPhoneUrl } from '@/lib/contacts/contact-urls';
import { openLink } from '@/lib/state/actions/link-actions';
import { useApplication } from '@/lib/state/application-context';

interface ContactLinkButtonsProps extends Pick<Contact, 'phone' | 'email'> {
  flushSave: () => void;
}

export function ContactLinkButtons({
  phone,
  email,
  flushSave,
}: ContactLinkButtonsProps) {
  const app = useApplication();
  const links = [
    {
      title: 'Call',
      icon: Phone,
      url: getPhoneUrl('tel', phone),
      failureMessage: "Can't make calls on this device",
    },
    {
      title: 'Text',
      icon: MessageCircle,
      url: getPhoneUrl('sms', phone),
      failureMessage: "Can't open messages on this device",
    },
    {
      title: 'Email',
      icon: Mail,
      url: getMailUrl(email),
      failureMessage: "Can't open mail on this device",
    },
  ];

  function handlePress(url: string, failureMessage: string) {
    flushSave();
    void openLink(app, url, failureMessage);
  }

  return (
    <View style={styles.row}>
      {links.map(({ title, icon, url, failureMessage }) => (
        <Button
          key={title}
          title={title}
          icon={icon}
          variant="onPaper"
          size="compact"
          disabled={!url}
          onPress={() => url && handlePress(url, failureMessage)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 4 },
});
