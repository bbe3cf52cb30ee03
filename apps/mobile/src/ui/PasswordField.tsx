import { useSignInWords } from '@multipush/client/sign-in/words';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './IconButton.tsx';
import { FormField } from './TextField.tsx';

type Props<Values extends FieldValues, Parsed> = ComponentProps<typeof FormField<Values, Parsed>> & { isNew?: boolean };

export function PasswordField<Values extends FieldValues, Parsed>({ isNew, ...props }: Props<Values, Parsed>) {
  const t = useSignInWords();
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      verbatim
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('passwordRule') : undefined}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          color="muted"
          label={t(isShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
