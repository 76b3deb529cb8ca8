import { router, useNavigation, type Href } from 'expo-router';
import { Keyboard } from 'react-native';

import { checkContactCapacity } from '@/lib/state/actions/contact-actions';
import { focusCard } from '@/lib/state/actions/viewport-actions';
import { useApplication } from '@/lib/state/application-context';

/**
 * The app's routes as functions. Each does nothing once the calling screen has
 * lost focus, so a double tap neither opens nor closes two routes.
 */
export function useNavigator() {
  const app = useApplication();
  const navigation = useNavigation();

  function navigateIfFocused(navigate: () => void) {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigate();
  }

  function openRoute(href: Href) {
    navigateIfFocused(() => router.push(href));
  }

  return {
    closeScreen: () => navigateIfFocused(() => router.back()),
    openContact: (id: string) =>
      openRoute({ pathname: '/contact/[id]', params: { id } }),
    openNewContact: ({ isPinned = false, replacesScreen = false } = {}) => {
      if (!checkContactCapacity(app)) return;
      const href = {
        pathname: '/contact/new',
        params: { pinned: String(isPinned) },
      };
      navigateIfFocused(() =>
        replacesScreen ? router.replace(href) : router.push(href),
      );
    },
    openImport: () => openRoute('/import'),
    openSettings: () => openRoute('/settings'),
    openLicences: () => openRoute('/licences'),
    openLabelBoard: (id: string) =>
      openRoute({ pathname: '/label/[id]', params: { id } }),
    openLabelPeople: (id: string) =>
      openRoute({ pathname: '/label/[id]/people', params: { id } }),
    openLabelEditor: (id: string) =>
      openRoute({ pathname: '/label/[id]/edit', params: { id } }),
    /** The new label is applied to `contactId`, if given. */
    openNewLabel: (contactId?: string) =>
      openRoute({ pathname: '/label/new', params: { contactId } }),
    openMemo: (id: string) =>
      openRoute({ pathname: '/memo/[id]', params: { id } }),
    /** The new memo is linked to `contactId`, if given. */
    openNewMemo: (contactId?: string) =>
      openRoute({ pathname: '/memo/new', params: { contactId } }),
    /**
     * Closes every modal route and shows the Board, on the card of `contactId` if given.
     * It works without focus, because a toast calls it from any screen.
     */
    openBoard: (contactId?: string) => {
      if (contactId) focusCard(app, contactId);
      Keyboard.dismiss();
      // One action, so that a discard guard can block all of it.
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    },
  };
}
