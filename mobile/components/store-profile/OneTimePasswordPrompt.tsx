import { type ReactElement, useState } from 'react';

import { useSession } from '@/stores/session';

import { OneTimePasswordNotice } from './OneTimePasswordNotice';
import { PasswordSheet } from './StoreSheets';

/** Apart from the notice, so that the dashboard can show that without the forms' code. */
export function OneTimePasswordPrompt(): ReactElement {
  const needed = useSession((session) => session.user?.mustChangePassword);
  const [open, setOpen] = useState(needed);
  return (
    <>
      <OneTimePasswordNotice onChange={() => setOpen(true)} />
      {open && <PasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}
