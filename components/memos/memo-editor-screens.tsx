import { useState } from 'react';

import { MemoEditor } from '@/components/memos/memo-editor';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { getPaperColourByIndex } from '@/lib/contacts/paper-colour';
import { useApplication } from '@/lib/state/application-context';

export function NewMemoScreen({ contactId }: { contactId?: string }) {
  const app = useApplication();
  // One id for the life of the screen makes a repeated save update one memo.
  const [memoId] = useState(() => app.services.createId());
  const [defaultValues] = useState(() => {
    const { memos, contacts } = app.state.getState();
    return {
      text: '',
      colour: getPaperColourByIndex(memos.size),
      contactId: contactId && contacts.has(contactId) ? contactId : null,
    };
  });
  return <MemoEditor isNew memoId={memoId} defaultValues={defaultValues} />;
}

export function EditMemoScreen({ memoId }: { memoId: string }) {
  const app = useApplication();
  // Read once, so that the editor stays on screen while it closes after Delete.
  const [memo] = useState(() => app.state.getState().memos.get(memoId));
  if (!memo) {
    return (
      <NotFoundScreen
        title="This memo is gone"
        message="It may have been deleted."
      />
    );
  }
  const { text, colour, contactId = null } = memo;
  return (
    <MemoEditor memoId={memoId} defaultValues={{ text, colour, contactId }} />
  );
}
