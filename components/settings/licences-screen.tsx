import { StyleSheet, View } from 'react-native';

import { SettingsScrollView } from '@/components/settings/settings-scroll-view';
import { Panel } from '@/components/ui/panel';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Text } from '@/components/ui/text';
import {
  FONT_COPYRIGHTS,
  OPEN_FONT_LICENCE_SECTIONS,
  OPEN_FONT_LICENCE_TITLE,
} from '@/lib/settings/font-licences';

export function LicencesScreen() {
  return (
    <SheetScreen>
      <SheetHeader title="Font licences" />
      <SettingsScrollView>
        <Panel style={styles.panel}>
          {FONT_COPYRIGHTS.map(({ fontName, notice }) => (
            <View key={fontName}>
              <Text role="heading" variant="bodyStrong">
                {fontName}
              </Text>
              <Text variant="caption" colour="textMuted">
                {notice}
              </Text>
            </View>
          ))}
          <Text variant="caption">
            Both fonts are used under the licence below.
          </Text>
        </Panel>
        <Panel style={styles.panel}>
          <Text role="heading" variant="bodyStrong">
            {OPEN_FONT_LICENCE_TITLE}
          </Text>
          {OPEN_FONT_LICENCE_SECTIONS.map(({ title, paragraphs }) => (
            <View key={title} style={styles.section}>
              <Text role="heading" variant="captionMedium">
                {title}
              </Text>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} variant="caption" colour="textMuted">
                  {paragraph}
                </Text>
              ))}
            </View>
          ))}
        </Panel>
      </SettingsScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16, padding: 16 },
  section: { gap: 8 },
});
