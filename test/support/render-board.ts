import { buildPinnedContact } from '@/test/support/record-factories';
import { renderApp } from '@/test/support/render-app';

export const DANA = buildPinnedContact({
  id: 'dana',
  role: 'Architect',
  tilt: 4,
});
export const KENJI = buildPinnedContact({ name: 'Kenji Mori', y: 1600, z: 2 });
export const DISTANT_DANIEL = buildPinnedContact({
  name: 'Daniel Okoro',
  x: 300,
  y: 500,
  z: 3,
});

export function renderBoard(contacts = [DANA, KENJI, DISTANT_DANIEL]) {
  return renderApp({ records: { contacts } });
}
