import type { IndexRowHandlers } from '@/components/contact-index/index-row';
import type { Selection } from '@/components/contact-index/use-selection';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { useNavigator } from '@/components/ui/use-navigator';
import { describeContacts } from '@/lib/contacts/describe-contacts';
import { pinContact, unpinContacts } from '@/lib/state/actions/pin-actions';
import { useApplication } from '@/lib/state/application-context';
import { selectContactsByIds } from '@/lib/state/selectors';
import { showNotice } from '@/lib/state/toasts';

export function useRowHandlers(
  setChecked: Selection['setChecked'],
  isUnpinnedOnly: boolean,
): IndexRowHandlers {
  const app = useApplication();
  const { openContact, openBoard } = useNavigator();

  function pinWithToast(id: string) {
    if (!pinContact(app, id)) return;
    const name = describeContacts(
      selectContactsByIds(app.state.getState(), [id]),
    );
    showNotice(app, `${name} pinned`, {
      title: 'Show on board',
      onPress: () => openBoard(id),
    });
  }

  function setPinned(id: string, isPinned: boolean) {
    app.services.playHaptic('light');
    if (isPinned) pinWithToast(id);
    else unpinContacts(app, [id]);
  }
  const setPinnedOnce = useDoubleTapGuard(setPinned);

  return {
    onOpen: openContact,
    onSetPinned: isUnpinnedOnly ? setPinnedOnce : setPinned,
    onSetChecked: (id, isChecked) => {
      app.services.playHaptic('selection');
      setChecked([id], isChecked);
    },
  };
}
