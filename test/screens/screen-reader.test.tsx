import { fireEvent, screen } from '@testing-library/react-native';

import { buildLabel } from '@/test/support/record-factories';
import { press, renderApp } from '@/test/support/render-app';

async function openLabelMenu() {
  const { services } = await renderApp({
    records: { labels: [buildLabel()] },
    url: '/labels',
  });
  await press('button', 'Options for Work');
  return services.screenReader;
}

function getFocusedProps(screenReader) {
  return screenReader.moveFocus.mock.lastCall[0].props;
}

it('moves the focus to the heading of a dialog', async () => {
  const screenReader = await openLabelMenu();
  await press('button', 'Delete label');
  fireEvent(screen.getByRole('heading', { name: 'Delete “Work”?' }), 'layout');
  expect(getFocusedProps(screenReader).role).toBe('heading');
});

it('moves the focus into a menu', async () => {
  const screenReader = await openLabelMenu();
  fireEvent(screen.getByRole('button', { name: 'Edit label' }), 'layout');
  expect(screenReader.moveFocus).toHaveBeenCalledTimes(1);
});

it('returns the focus to the anchor of a dismissed menu', async () => {
  const screenReader = await openLabelMenu();
  await press('button', 'Dismiss');
  expect(getFocusedProps(screenReader).accessibilityLabel).toBe(
    'Work, 0 people',
  );
});

it('announces a toast', async () => {
  const screenReader = await openLabelMenu();
  await press('button', 'Delete label');
  await press('button', 'Delete');
  expect(screenReader.announce).toHaveBeenLastCalledWith(
    'Label “Work” deleted',
  );
});

it('announces the error of a form', async () => {
  const { services } = await renderApp({ url: '/memo/new' });
  await press('button', 'Save');
  expect(services.screenReader.announce).toHaveBeenLastCalledWith(
    screen.getByRole('alert').props.children,
  );
});
