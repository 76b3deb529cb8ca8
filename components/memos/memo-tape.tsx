import { StyleSheet } from 'react-native';

import { Tape } from '@/components/ui/tape';

const TAPE_SIZE = { width: 62, height: 20 };

/** The strip across the top edge of a `Paper`. */
export function MemoTape({ tilt }: { tilt: number }) {
  return (
    <Tape
      colour="kraft"
      tilt={tilt}
      fixedSize={TAPE_SIZE}
      style={styles.tape}
    />
  );
}

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: -TAPE_SIZE.height / 2,
    alignSelf: 'center',
    opacity: 0.82,
    pointerEvents: 'none',
  },
});
