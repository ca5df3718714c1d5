import { useCallback, useState } from 'react';

export interface MenuState {
  open: boolean;
  onClose: () => void;
}

interface MenuSubject<Subject> {
  subject: Subject | undefined;
  show: (subject: Subject) => void;
  menu: MenuState;
}

/** One menu for many rows. The subject outlasts the closing, since the chosen action runs after it. */
export function useMenuSubject<Subject>(): MenuSubject<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [open, setOpen] = useState(false);
  const show = useCallback((next: Subject) => {
    setSubject(next);
    setOpen(true);
  }, []);
  return { subject, show, menu: { open, onClose: () => setOpen(false) } };
}
