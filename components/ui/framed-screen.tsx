import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import horizontalWood from '@/assets/textures/wood-horizontal.jpg';
import verticalWood from '@/assets/textures/wood-vertical.jpg';
import { ScreenStatusBar } from '@/components/ui/screen-status-bar';
import { ToastHost } from '@/components/ui/toast-host';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

export const FRAME_WIDTH = 12;

function WoodTexture({ source }: { source: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      <Image
        source={source}
        fadeDuration={0}
        resizeMode="cover"
        style={styles.wood}
      />
      <View style={[styles.layer, styles.woodOverlay]} />
    </View>
  );
}

interface FramedScreenProps {
  /** Drawn on the top of the frame. */
  header: ReactNode;
  /** Distance from the screen's bottom edge that toasts must not cover. */
  toastOffset: number;
  /** Drawn inside the frame and clipped to it. */
  children: ReactNode;
}

/** A screen in a wooden frame. */
export function FramedScreen({
  header,
  toastOffset,
  children,
}: FramedScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const side = (
    <View style={styles.side}>
      <WoodTexture source={verticalWood} />
    </View>
  );

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOnDarkBackground />
      <View style={{ paddingTop: insets.top }}>
        <WoodTexture source={horizontalWood} />
        {header}
      </View>
      <View style={styles.middle}>
        {side}
        <View style={styles.content}>
          {children}
          <View style={[styles.layer, styles.innerShadow]} />
        </View>
        {side}
      </View>
      <View style={styles.bottom}>
        <WoodTexture source={horizontalWood} />
      </View>
      <ToastHost bottomOffset={toastOffset} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: MATERIAL_COLOURS.wood },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  wood: { width: '100%', height: '100%' },
  woodOverlay: { backgroundColor: colours.textureOverlay },
  middle: { flex: 1, flexDirection: 'row' },
  side: { width: FRAME_WIDTH },
  bottom: { height: FRAME_WIDTH },
  content: { flex: 1, overflow: 'hidden' },
  innerShadow: { boxShadow: SHADOWS.frame },
}));
