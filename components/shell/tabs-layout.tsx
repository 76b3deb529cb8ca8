import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookUser from 'lucide-react-native/icons/book-user';
import Pin from 'lucide-react-native/icons/pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OverlayHost } from '@/components/ui/overlay-host';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

// iOS has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'index', title: 'Board', icon: Pin },
  { name: 'contacts', title: 'Index', icon: BookUser },
  { name: 'labels', title: 'Labels', icon: Tag },
  { name: 'memos', title: 'Memos', icon: StickyNote },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, icon }, index) => {
        const isSelected = index === state.index;
        const colour = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={styles.indicator}>
              {isSelected && <View style={styles.selection} />}
              <View>
                <Icon icon={icon} size={22} colour={colour} />
              </View>
            </View>
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              colour={colour}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <OverlayHost>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.selectedBackground,
  },
}));
