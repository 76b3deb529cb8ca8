import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { PaperColour } from '@/lib/contacts/paper-colour';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';

const { gloss, shadow } = MATERIAL_COLOURS;

/** A round pin at the top centre of its parent. */
export function PinHead({
  colour,
  size = 28,
}: {
  colour: PaperColour;
  size?: number;
}) {
  const id = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 28 28">
        <Defs>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset={0.55} stopColor={shadow} stopOpacity={0.42} />
            <Stop offset={1} stopColor={shadow} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient
            id={`${id}shading`}
            cx="36%"
            cy="30%"
            fx="36%"
            fy="30%"
            r="74%"
          >
            <Stop offset={0} stopColor={gloss} stopOpacity={0.75} />
            <Stop offset={0.3} stopColor={gloss} stopOpacity={0.12} />
            <Stop offset={0.5} stopColor={shadow} stopOpacity={0.02} />
            <Stop offset={1} stopColor={shadow} stopOpacity={0.4} />
          </RadialGradient>
        </Defs>
        <Circle cx={17.5} cy={15.5} r={10} fill={`url(#${id}shadow)`} />
        <Circle cx={14} cy={11} r={8.5} fill={PAPER_PALETTES[colour].accent} />
        <Circle cx={14} cy={11} r={8.5} fill={`url(#${id}shading)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
