import type { ReactNode } from 'react';

import { SheetHeader } from '@/components/ui/sheet-header';

export function ImportHeader({ children }: { children?: ReactNode }) {
  return <SheetHeader title="Import from phone">{children}</SheetHeader>;
}
