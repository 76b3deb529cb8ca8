import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useInitialFocus } from '@/components/ui/use-initial-focus';
import { clampNumber, type Rectangle } from '@/lib/board/geometry';
import { OVERLAY_RADIUS, SCREEN_MARGIN, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const MENU_WIDTH = 260;
const ANCHOR_GAP = 12;

export interface MenuItem {
  title: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  /** The accessible name. */
  label: string;
  /** What the menu opens beside, relative to a full-screen route. See `useMenuAnchor`. */
  anchor: Rectangle;
  /** Drawn over `anchor`, above the scrim. */
  preview?: ReactNode;
  header?: ReactNode;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onDismiss: () => void;
}

export function Menu({
  label,
  anchor,
  preview,
  header,
  items,
  onDismiss,
}: MenuProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const initialFocus = useInitialFocus();
  const [height, setHeight] = useState<number>();

  const minTop = insets.top + SCREEN_MARGIN;
  const maxBottom = window.height - insets.bottom - SCREEN_MARGIN;
  const maxTop = maxBottom - (height ?? 0);
  const topBelowAnchor = anchor.y + anchor.height + ANCHOR_GAP;
  const topAboveAnchor = anchor.y - ANCHOR_GAP - (height ?? 0);
  const layout = {
    top: clampNumber(
      topBelowAnchor <= maxTop ? topBelowAnchor : topAboveAnchor,
      minTop,
      maxTop,
    ),
    left: clampNumber(
      anchor.x + (anchor.width - MENU_WIDTH) / 2,
      SCREEN_MARGIN,
      window.width - SCREEN_MARGIN - MENU_WIDTH,
    ),
    maxHeight: maxBottom - minTop,
  };

  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <View
        aria-hidden
        style={[
          styles.preview,
          {
            left: anchor.x,
            top: anchor.y,
            width: anchor.width,
            height: anchor.height,
          },
        ]}
      >
        {preview}
      </View>
      <View
        style={[styles.panel, layout]}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.items}>
          {header}
          {items.map(({ title, icon, isDestructive, onPress }, index) => (
            <Touchable
              key={title}
              {...(index === 0 && initialFocus)}
              style={[
                styles.item,
                (index > 0 || header !== undefined) && styles.separatedItem,
              ]}
              pressedStyle={styles.pressedItem}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            >
              <Icon icon={icon} colour={isDestructive ? 'error' : 'text'} />
              <Text
                variant="bodyMedium"
                colour={isDestructive ? 'error' : 'text'}
                style={styles.itemTitle}
              >
                {title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colours) => ({
  preview: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  panel: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: OVERLAY_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
  items: { borderRadius: OVERLAY_RADIUS },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  separatedItem: { borderTopWidth: 1, borderColor: colours.border },
  pressedItem: { backgroundColor: colours.pressedOverlay },
  itemTitle: { flex: 1 },
}));
