import { refreshToday } from '@/lib/state/actions/data-actions';
import { loadTestApplication, TEST_DATE } from '@/test/support/test-services';

const sameDayDate = new Date(2027, 0, 11, 23, 59);
const nextDayDate = new Date(2027, 0, 12, 0, 1);

it.each([
  ['keeps the date within the same local day', sameDayDate, TEST_DATE],
  ['advances the date after local midnight', nextDayDate, nextDayDate],
])('%s', async (_, currentDate, expectedDate) => {
  const getCurrentDate = jest.fn(() => TEST_DATE);
  const { app } = await loadTestApplication({}, { getCurrentDate });
  getCurrentDate.mockReturnValue(currentDate);

  refreshToday(app);

  expect(app.state.getState().today).toBe(expectedDate);
});
