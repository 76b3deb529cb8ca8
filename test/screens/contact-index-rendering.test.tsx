import { act } from '@testing-library/react-native';

import * as sectionRowsModule from '@/lib/contacts/section-rows';
import { moveCard } from '@/lib/state/actions/board-actions';
import * as applicationModule from '@/lib/state/application';
import * as applicationContextModule from '@/lib/state/application-context';
import { renderIndex } from '@/test/support/contact-index-driver';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { press } from '@/test/support/render-app';

const birthday = { birthdayMonth: 1, birthdayDay: 16 };
const dana = buildPinnedContact({ name: 'Dana Ruiz', ...birthday });
const contacts = [dana, buildContact({ name: 'Noor Haddad', ...birthday })];

afterEach(() => jest.restoreAllMocks());

it.each([[[]], [['Not on board']], [['Birthdays']]])(
  'renders nothing when a card moves, with the filters %j',
  async (filters: string[]) => {
    const createApplication = jest.spyOn(
      applicationModule,
      'createApplication',
    );
    // The screen and each row call this hook on every render.
    const useApplicationState = jest.spyOn(
      applicationContextModule,
      'useApplicationState',
    );
    await renderIndex({ contacts });
    for (const filter of filters) await press('checkbox', filter);
    const app = createApplication.mock.results[0]!.value;
    expect(useApplicationState).toHaveBeenCalled();
    useApplicationState.mockClear();

    await act(async () => moveCard(app, dana.id, { x: 40, y: 60 }));

    expect(useApplicationState).not.toHaveBeenCalled();
  },
);

it('keeps its section rows when a person is pinned', async () => {
  const createSectionRows = jest.spyOn(sectionRowsModule, 'createSectionRows');
  await renderIndex({ contacts });
  await press('switch', 'Pin Noor Haddad');
  expect(createSectionRows).toHaveBeenCalledTimes(1);
});
