import { ActionIcon } from '@mantine/core';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { Eye, EyeOff } from 'lucide-react';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from './fields.tsx';
import { verbatim } from './inputKinds.ts';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField<Values, Output>> & { isNew?: boolean };

export function PasswordField<Values extends FieldValues, Output>({ isNew, ...props }: Props<Values, Output>) {
  const t = useSignInWords();
  const [isShown, setShown] = useState(false);
  const Icon = isShown ? EyeOff : Eye;
  return (
    <TextField
      {...verbatim}
      type={isShown ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      label={t('password')}
      description={isNew && t('passwordRule')}
      rightSection={
        <ActionIcon
          variant="transparent"
          color="var(--muted)"
          aria-label={t(isShown ? 'hidePassword' : 'showPassword')}
          onClick={() => setShown(!isShown)}
        >
          <Icon size={16} />
        </ActionIcon>
      }
      {...props}
    />
  );
}
