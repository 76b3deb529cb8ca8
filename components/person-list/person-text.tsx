import {
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { Text } from '@/components/ui/text';
import type { SearchMatch } from '@/lib/search/describe-match';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';

interface PersonTextProps {
  text: string | undefined;
  /** The row's search match, from `describeMatch`. */
  match: SearchMatch | undefined;
  style?: StyleProp<TextStyle>;
}

function HighlightedExcerpt({ excerpt }: Pick<SearchMatch, 'excerpt'>) {
  return (
    <>
      {excerpt.before}
      <NativeText style={styles.highlight}>{excerpt.match}</NativeText>
      {excerpt.after}
    </>
  );
}

/** A row's first line: the name, highlighted if the match is in it. */
export function PersonName({ text, match, style }: PersonTextProps) {
  return (
    <Text variant="rowName" numberOfLines={1} style={[styles.line, style]}>
      {match?.field === 'name' ? (
        <HighlightedExcerpt excerpt={match.excerpt} />
      ) : (
        text
      )}
    </Text>
  );
}

/** A row's second line: the excerpt of a match outside the name, or else `text`. */
export function PersonDetail({ text, match, style }: PersonTextProps) {
  const content =
    match && match.field !== 'name' ? (
      <HighlightedExcerpt excerpt={match.excerpt} />
    ) : (
      text
    );
  if (content === undefined) return null;
  return (
    <Text
      variant="detail"
      colour="textMuted"
      numberOfLines={1}
      style={[styles.line, style]}
    >
      {content}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left name in line with the other rows.
  line: { textAlign: 'left' },
  highlight: {
    backgroundColor: MATERIAL_COLOURS.highlight,
    color: MATERIAL_COLOURS.onPaper,
  },
});
