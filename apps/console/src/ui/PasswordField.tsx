import { useSignInWords } from '@multipush/client/sign-in/words';
import { Eye, EyeOff } from 'lucide-react';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from './fields.tsx';
import { IconButton } from './IconButton.tsx';
import { verbatim } from './inputKinds.ts';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField<Values, Output>> & { isNew?: boolean };

export function PasswordField<Values extends FieldValues, Output>({ isNew, ...props }: Props<Values, Output>) {
  const t = useSignInWords();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...verbatim}
      type={isShown ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      label={t('password')}
      description={isNew && t('passwordRule')}
      rightSection={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          size={30}
          label={t(isShown ? 'hidePassword' : 'showPassword')}
          onClick={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
