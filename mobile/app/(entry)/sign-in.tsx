import type { ReactElement } from 'react';

import { PhoneForm } from '@/components/entry/PhoneForm';
import { SignInFrame } from '@/components/entry/SignInFrame';
import { VendorLoginForm } from '@/components/entry/VendorLoginForm';
import { useSession } from '@/stores/session';

export default function SignIn(): ReactElement | null {
  const role = useSession((session) => session.role);
  return (
    role && (
      <SignInFrame role={role}>
        {role === 'vendor' ? <VendorLoginForm /> : <PhoneForm />}
      </SignInFrame>
    )
  );
}
