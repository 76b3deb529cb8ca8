import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp, typeText } from '@/test/support/render-app';

const SEARCH_DEBOUNCE_MS = 150;
const ROW_NAME = / paper(, on the board)?$/;

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export function renderIndex(
  records: RenderOptions['records'],
  services?: RenderOptions['services'],
) {
  return renderApp({ url: '/contacts', records, services });
}

export async function searchIndex(query: string) {
  await typeText('Search', query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

/** Returns the names in the list, top to bottom. Recycled rows are in any tree order. */
export function getListedNames(): string[] {
  const getRowIndex = (node: any): number =>
    node.props.index ?? getRowIndex(node.parent);
  return screen
    .queryAllByLabelText(ROW_NAME)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
