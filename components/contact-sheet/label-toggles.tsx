import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  MarginIcon,
  RuledRow,
  RuledText,
} from '@/components/contact-sheet/ruled-row';
import { useLineMetrics } from '@/components/contact-sheet/use-line-metrics';
import { Icon } from '@/components/ui/icon';
import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNavigator } from '@/components/ui/use-navigator';
import type { Label } from '@/lib/labels/label-schema';
import {
  addContactsToLabel,
  removeContactFromLabel,
} from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectContactLabels, selectSortedLabels } from '@/lib/state/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

/** Later labels are listed only if the contact has them, or on request. */
const COLLAPSED_LABEL_COUNT = 10;

interface LabelToggleProps {
  label: Label;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (labelId: string, isChecked: boolean) => void;
}

function LabelToggle({
  label,
  isChecked,
  isDisabled,
  onChange,
}: LabelToggleProps) {
  const styles = useStyles();
  const { lineHeight } = useLineMetrics();
  const name = (
    <Text
      variant="tape"
      colour={isChecked ? 'onPaper' : 'textMuted'}
      numberOfLines={1}
      style={styles.name}
    >
      {label.name}
    </Text>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={label.name}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(label.id, !isChecked)}
      style={[styles.toggle, { height: lineHeight }]}
    >
      {isChecked ? (
        <Tape colour={label.tapeColour} style={styles.tape}>
          <Icon icon={Check} size={13} strokeWidth={3} colour="onPaper" />
          {name}
        </Tape>
      ) : (
        <View style={styles.outline}>{name}</View>
      )}
    </Touchable>
  );
}

interface LabelTogglesProps {
  contactId: string;
  isDisabled: boolean;
  flushSave: () => void;
}

export function LabelToggles({
  contactId,
  isDisabled,
  flushSave,
}: LabelTogglesProps) {
  const styles = useStyles();
  const app = useApplication();
  const { openNewLabel } = useNavigator();
  const labels = useApplicationState(selectSortedLabels);
  const contactLabels = useApplicationState(
    useShallow((state) => selectContactLabels(state, contactId)),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLabels = labels.filter(
    (label, index) =>
      isExpanded ||
      index < COLLAPSED_LABEL_COUNT ||
      contactLabels.includes(label),
  );
  const hiddenCount = labels.length - visibleLabels.length;

  function setHasLabel(labelId: string, hasLabel: boolean) {
    flushSave();
    if (hasLabel) addContactsToLabel(app, [contactId], labelId);
    else removeContactFromLabel(app, contactId, labelId);
  }

  return (
    <RuledRow margin={<MarginIcon icon={Tag} />}>
      <View role="group" aria-label="Labels" style={styles.toggles}>
        {visibleLabels.map((label) => (
          <LabelToggle
            key={label.id}
            label={label}
            isChecked={contactLabels.includes(label)}
            isDisabled={isDisabled}
            onChange={setHasLabel}
          />
        ))}
        {hiddenCount > 0 && (
          <Touchable style={styles.link} onPress={() => setIsExpanded(true)}>
            <RuledText variant="captionMedium" colour="primary">
              {`Show ${hiddenCount} more`}
            </RuledText>
          </Touchable>
        )}
        <Touchable
          disabled={isDisabled}
          style={styles.link}
          onPress={() => {
            flushSave();
            openNewLabel(contactId);
          }}
        >
          <RuledText variant="captionMedium" colour="primary">
            + New label
          </RuledText>
        </Touchable>
      </View>
    </RuledRow>
  );
}

const useStyles = createThemedStyles((colours) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  // Both states are equally wide, so that a tap moves no other label.
  tape: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 4,
  },
  outline: {
    flexDirection: 'row',
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.controlOutline,
  },
  name: { flexShrink: 1 },
  link: { paddingHorizontal: 2 },
}));
