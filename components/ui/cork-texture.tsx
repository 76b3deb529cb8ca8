import { Image, View } from 'react-native';

import corkTile from '@/assets/textures/cork-tile.jpg';
import type { Size } from '@/lib/board/geometry';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { createThemedStyles } from '@/lib/theme/theme';

const TILE_SIZE = 500;
const SEAM_OVERLAP = 1;

/**
 * Cork at the top-left of its parent. It is a grid of images, because Android
 * allocates a bitmap of the full size for a repeating image or an `Svg`.
 */
export function CorkTexture({ width, height }: Size) {
  const styles = useStyles();
  const columnCount = Math.ceil(width / TILE_SIZE);
  const tileCount = columnCount * Math.ceil(height / TILE_SIZE);
  return (
    <View aria-hidden style={[styles.cork, { width, height }]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Image
          key={index}
          source={corkTile}
          fadeDuration={0}
          style={[
            styles.tile,
            {
              left: (index % columnCount) * TILE_SIZE,
              top: Math.floor(index / columnCount) * TILE_SIZE,
            },
          ]}
        />
      ))}
      <View style={styles.overlay} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  cork: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    backgroundColor: MATERIAL_COLOURS.cork,
    pointerEvents: 'none',
  },
  tile: {
    position: 'absolute',
    width: TILE_SIZE + SEAM_OVERLAP,
    height: TILE_SIZE + SEAM_OVERLAP,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colours.textureOverlay,
  },
}));
