import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { renderIndex, searchIndex } from '@/test/support/contact-index-driver';
import { buildContact } from '@/test/support/record-factories';
import {
  advanceTime,
  performAccessibilityAction,
} from '@/test/support/render-app';

const SLOT_HEIGHT = 26;
const contacts = ['Cyril', 'Hana', 'Chmel', 'Lada'].map((name) =>
  buildContact({ name }),
);

const getRail = () =>
  screen.getByRole('adjustable', { name: 'Jump to letter' });

async function renderRail() {
  const view = await renderIndex({ contacts }, { locale: 'sk' });
  fireEvent(screen.getByTestId('letter-rail-area'), 'layout', {
    nativeEvent: { layout: { height: 500 } },
  });
  await advanceTime();
  return view;
}

async function tapSlot(slotIndex: number) {
  const y = (slotIndex + 0.5) * SLOT_HEIGHT;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('letter-rail'), [
      { state: State.BEGAN, y },
      { state: State.FAILED, y },
    ]),
  );
}

it('selects the letter that is tapped', async () => {
  await renderRail();
  await tapSlot(2);
  expect(getRail()).toHaveAccessibilityValue({ text: 'Ch' });
});

it('plays the selection haptic on a tap', async () => {
  const { services } = await renderRail();
  await tapSlot(1);
  expect(services.playHaptic).toHaveBeenCalledWith('selection');
});

it('steps to the next letter for a screen reader', async () => {
  await renderRail();
  await performAccessibilityAction(getRail(), 'increment');
  expect(getRail()).toHaveAccessibilityValue({ text: 'H' });
});

it('does not step before the first letter', async () => {
  await renderRail();
  await performAccessibilityAction(getRail(), 'decrement');
  expect(getRail()).toHaveAccessibilityValue({ text: 'C' });
});

it('is absent during a search', async () => {
  await renderRail();
  await searchIndex('a');
  expect(screen.queryByRole('adjustable')).toBeNull();
});
