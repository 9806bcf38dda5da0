import { useState, type ComponentProps, type ReactElement } from 'react';

import { LinkRow } from './ListRows';

interface SheetRowProps extends Omit<ComponentProps<typeof LinkRow>, 'onPress'> {
  children: (close: () => void) => ReactElement;
}

/** A row that opens a sheet. */
export function SheetRow({ children: renderSheet, ...row }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow onPress={() => setIsOpen(true)} {...row} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
