import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import type { Selection } from '@/components/contact-index/use-selection';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Menu } from '@/components/ui/menu';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useMenuAnchor } from '@/components/ui/use-menu-anchor';
import { useNavigator } from '@/components/ui/use-navigator';
import { formatNumber, formatPersonCount } from '@/lib/text/format-count';

interface IndexHeaderProps {
  totalCount: number;
  listedCount: number;
  onSelectSeveral: () => void;
}

export function IndexHeader({
  totalCount,
  listedCount,
  onSelectSeveral,
}: IndexHeaderProps) {
  const { openNewContact, openSettings } = useNavigator();
  const { anchorRef, anchor, openMenu, closeMenu } = useMenuAnchor();
  const hasContacts = totalCount > 0;
  const countText =
    listedCount === totalCount
      ? formatPersonCount(totalCount)
      : `${formatNumber(listedCount)} of ${formatNumber(totalCount)}`;
  const selectItem = {
    title: 'Select several',
    icon: ListChecks,
    onPress: onSelectSeveral,
  };
  const settingsItem = {
    title: 'Settings',
    icon: Settings,
    onPress: openSettings,
  };

  return (
    <ScreenHeader title="Index" subtitle={hasContacts ? countText : undefined}>
      <IconButton
        ref={anchorRef}
        label="More options"
        icon={Ellipsis}
        onPress={openMenu}
      />
      <IconButton
        label="Add"
        icon={Plus}
        variant="primary"
        onPress={() => openNewContact()}
      />
      {anchor && (
        <Menu
          label="Index options"
          anchor={anchor}
          items={hasContacts ? [selectItem, settingsItem] : [settingsItem]}
          onDismiss={closeMenu}
        />
      )}
    </ScreenHeader>
  );
}

export function SelectionHeader({ selection }: { selection: Selection }) {
  const selectedCount = selection.selectedIds.length;
  return (
    <ScreenHeader
      title={
        selectedCount === 0
          ? 'Select people'
          : `${formatNumber(selectedCount)} selected`
      }
    >
      <Button
        title="Done"
        variant="secondary"
        size="compact"
        onPress={selection.exitMode}
      />
    </ScreenHeader>
  );
}
