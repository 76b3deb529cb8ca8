import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const QUERY_MAX_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name. */
  label?: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label = 'Search',
  style,
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <Icon icon={Search} size={18} colour="textMuted" />
      <TextInput
        label={label}
        variant="body"
        maxLength={QUERY_MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 2,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  focusedField: {
    borderColor: colours.primary,
    boxShadow: `0 0 0 1px ${colours.primary}`,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, marginLeft: 10 },
}));
