import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Contact } from '@/lib/contacts/contact-schema';
import { getMailUrl, getPhoneUrl } from '@/lib/contacts/contact-urls';
import { useApplication } from '@/lib/state/application-context';
import { showNotice } from '@/lib/state/toasts';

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

  async function openLink(url: string, failureMessage: string) {
    // The system may end this process while the other app is in front.
    flushSave();
    await app.writeQueue.flush();
    const isOpened = await app.services.linkOpener.openUrl(url);
    if (!isOpened) showNotice(app, failureMessage);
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
          onPress={() => url && void openLink(url, failureMessage)}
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
