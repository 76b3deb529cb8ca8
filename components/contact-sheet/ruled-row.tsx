import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { useLineMetrics } from '@/components/contact-sheet/use-line-metrics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { createThemedStyles, type ColourToken } from '@/lib/theme/theme';

const MARGIN_WIDTH = 48;
const CONTENT_PADDING = 12;

/** Text whose lines are as high as the ruled lines. */
export function RuledText({
  variant = 'body',
  style,
  ...props
}: ComponentProps<typeof Text>) {
  const { getTextStyle } = useLineMetrics();
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={[getTextStyle(variant), style]}
      {...props}
    />
  );
}

export function MarginIcon({
  icon,
  colour = 'textMuted',
}: {
  icon: LucideIcon;
  colour?: ColourToken;
}) {
  return <Icon icon={icon} size={18} strokeWidth={1.75} colour={colour} />;
}

interface RuledRowProps extends ViewProps {
  /** An icon or a control, beside the first line. */
  margin?: ReactNode;
  /** Scroll position of an input in the row. The rules move with its text. */
  scrollOffset?: number;
  hasBottomRule?: boolean;
}

/** A strip of lined paper, with a rule under each line of its content. */
export function RuledRow({
  margin,
  scrollOffset = 0,
  hasBottomRule = true,
  onLayout,
  style,
  children,
  ...props
}: RuledRowProps) {
  const styles = useStyles();
  const { lineHeight } = useLineMetrics();
  // Most rows are one line high, and then the first layout causes no render.
  const [height, setHeight] = useState(lineHeight);
  const ruleOffset = scrollOffset % lineHeight;
  // Rounding keeps a fraction of a point from adding a rule beside the bottom one.
  const innerRuleCount =
    Math.ceil(Math.round(height + ruleOffset) / lineHeight) - 1;

  function handleLayout(event: LayoutChangeEvent) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.row, { minHeight: lineHeight }, style]}
      {...props}
    >
      {Array.from({ length: innerRuleCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.rule,
            { top: (index + 1) * lineHeight - ruleOffset - 1 },
          ]}
        />
      ))}
      {hasBottomRule && <View style={[styles.rule, styles.bottomRule]} />}
      <View style={styles.margin}>
        <View style={[styles.marginContent, { height: lineHeight }]}>
          {margin}
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface FieldRowProps extends Omit<RuledRowProps, 'margin'> {
  icon: LucideIcon;
  caption: string;
  isActive: boolean;
  counter?: ReactNode;
}

/** A row with a caption. The control in or around it carries the accessible name. */
export function FieldRow({
  icon,
  caption,
  isActive,
  counter,
  children,
  ...props
}: FieldRowProps) {
  const styles = useStyles();
  const { captionWidth, hasCaptionColumn } = useLineMetrics();
  const colour = isActive ? 'primary' : 'textMuted';
  return (
    <RuledRow margin={<MarginIcon icon={icon} colour={colour} />} {...props}>
      <View style={hasCaptionColumn && styles.columns}>
        <RuledText
          aria-hidden
          variant="small"
          colour={colour}
          style={{ width: captionWidth }}
        >
          {caption}
        </RuledText>
        <View style={hasCaptionColumn && styles.valueColumn}>{children}</View>
        <View
          style={
            hasCaptionColumn
              ? styles.counterBelowCaption
              : styles.counterBesideCaption
          }
        >
          {counter}
        </View>
      </View>
    </RuledRow>
  );
}

interface ActionRowProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: LucideIcon;
  title: string;
  colour?: ColourToken;
}

/** A row that is one button. */
export function ActionRow({
  icon,
  title,
  colour = 'primary',
  disabled,
  onPress,
}: ActionRowProps) {
  const styles = useStyles();
  return (
    <RuledRow
      margin={
        <MarginIcon icon={icon} colour={disabled ? 'controlOutline' : colour} />
      }
    >
      <Touchable disabled={disabled} onPress={onPress} style={styles.action}>
        <RuledText variant="bodyMedium" colour={colour}>
          {title}
        </RuledText>
      </Touchable>
    </RuledRow>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row' },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colours.ruleLine,
  },
  bottomRule: { bottom: 0 },
  margin: {
    width: MARGIN_WIDTH,
    borderEndWidth: 1,
    borderColor: colours.marginLine,
  },
  marginContent: { alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingHorizontal: CONTENT_PADDING },
  columns: { flexDirection: 'row' },
  counterBelowCaption: { position: 'absolute', start: 0, bottom: 0 },
  counterBesideCaption: { position: 'absolute', end: 0, top: 12 },
  valueColumn: { flex: 1 },
  // The touch target includes the icon in the margin.
  action: {
    marginStart: -(MARGIN_WIDTH + CONTENT_PADDING),
    paddingStart: MARGIN_WIDTH + CONTENT_PADDING,
  },
}));
