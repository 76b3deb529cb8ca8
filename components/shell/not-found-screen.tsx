import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { useNavigator } from '@/components/ui/use-navigator';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

/** The screen for a link to an unknown route or to a record that does not exist. */
export function NotFoundScreen({
  title = 'Nothing is pinned here',
  message = "This link doesn't lead anywhere in Pinfolk.",
}: NotFoundScreenProps) {
  const { openBoard } = useNavigator();
  return (
    <SheetScreen>
      <EmptyState icon={SearchX} colour="lilac" title={title} message={message}>
        <Button title="Go to the board" onPress={() => openBoard()} />
      </EmptyState>
    </SheetScreen>
  );
}
