import type { Page } from '@playwright/test';

import type { ScreenState } from '@/test/e2e/states/screen-state';
import { getCentre } from '@/test/e2e/support/touch-driver';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';

type Step = NonNullable<ScreenState['prepare']>;

const SAMPLE = { scenario: 'sample' };
const ONE_PINNED = { records: { contacts: [buildPinnedContact()] } };
const OTHER_SCRIPTS = {
  records: {
    contacts: [
      buildPinnedContact({
        name: 'Alexandria Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh the Third',
        role: 'Deputy assistant to the regional director of interdepartmental stationery',
      }),
      buildContact({ name: 'Оксана Верес', role: 'Лікарка', colour: 'coral' }),
      buildContact({ name: 'ليلى حداد', role: 'مهندسة', colour: 'mint' }),
      buildContact({ name: '林小雨', company: '青山书店', colour: 'sky' }),
      buildContact({ name: '🌻 Mia', colour: 'lilac' }),
    ],
  },
};

function createTapStep(
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Step {
  return ({ page }) => page.getByRole(role, { name, exact: true }).tap();
}

function createSearchStep(query: string): Step {
  return ({ page }) =>
    page.getByRole('textbox', { name: 'Search' }).fill(query);
}

function createState(
  name: string,
  options: Partial<ScreenState>,
  ...steps: Step[]
): ScreenState {
  return {
    name: `index-${name}`,
    path: '/contacts',
    ...options,
    async prepare(fixtures) {
      for (const step of steps) await step(fixtures);
    },
  };
}

const toggleUnpinned = createTapStep('checkbox', 'Not on board');
const toggleBirthdays = createTapStep('checkbox', 'Birthdays');
const openMenu = createTapStep('button', 'More options');
const ENTER_SELECTION = [openMenu, createTapStep('button', 'Select several')];
const SELECT_TWO = [
  ...ENTER_SELECTION,
  createTapStep('checkbox', /^Amara Okafor/),
  createTapStep('checkbox', /^Åsa Berg/),
];
const startRailTouch: Step = async ({ page, touch }) =>
  touch.start(await getCentre(page.getByRole('slider')));

export const CONTACT_INDEX_STATES: ScreenState[] = [
  createState('empty', {}),
  createState('full', SAMPLE),
  createState('other-scripts', OTHER_SCRIPTS),
  createState('scrolled', SAMPLE, ({ touch }) =>
    touch.drag({ x: 150, y: 480 }, { x: 150, y: 230 }),
  ),
  createState('rail', SAMPLE, startRailTouch),
  createState('large', { scenario: 'large' }, startRailTouch),
  createState('menu', SAMPLE, openMenu),
  createState('pinned', SAMPLE, createTapStep('switch', 'Pin Åsa Berg')),
  createState('search', SAMPLE, toggleUnpinned, createSearchStep('sail')),
  createState('no-results', SAMPLE, createSearchStep('xylophone')),
  createState(
    'no-filtered-results',
    ONE_PINNED,
    toggleUnpinned,
    createSearchStep('dana'),
  ),
  createState('all-pinned', ONE_PINNED, toggleUnpinned),
  createState('birthdays', SAMPLE, toggleBirthdays),
  createState(
    'birthdays-search',
    SAMPLE,
    toggleBirthdays,
    createSearchStep('ar'),
  ),
  createState('no-birthdays', ONE_PINNED, toggleBirthdays),
  createState('selection-empty', SAMPLE, ...ENTER_SELECTION),
  createState('selection', SAMPLE, ...SELECT_TWO),
  createState(
    'selection-hidden',
    SAMPLE,
    ...SELECT_TWO,
    createSearchStep('berg'),
  ),
  createState(
    'selection-label',
    SAMPLE,
    ...SELECT_TWO,
    createTapStep('button', 'Label'),
  ),
  createState(
    'selection-no-labels',
    ONE_PINNED,
    ...ENTER_SELECTION,
    createTapStep('checkbox', 'Select all'),
    createTapStep('button', 'Label'),
  ),
  createState(
    'selection-colour',
    SAMPLE,
    ...SELECT_TWO,
    createTapStep('button', 'Colour'),
  ),
  createState(
    'selection-delete',
    SAMPLE,
    ...SELECT_TWO,
    createTapStep('button', 'Delete'),
  ),
];
