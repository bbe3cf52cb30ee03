import { clearQuietHours, QuietHours, setQuietHours } from '@multipush/contract/alerting';
import { useRouteMutation } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useAlerting } from './use-mutes.ts';
import { useAlertingWords } from './words.ts';

const NIGHT: QuietHours = { start: '22:00', end: '07:00' };

/** The switch takes effect at once. Changed times wait for `save`, as a half-typed time is a valid one too. */
export function useQuietHoursForm(saved: QuietHours | null) {
  const t = useAlertingWords();
  const errorText = useErrorText();
  const last = useAlerting().data?.lastQuietHours;
  const values = saved ?? last ?? NIGHT;
  const form = useSchemaForm(QuietHours, { defaultValues: values, values });
  const setting = useRouteMutation(setQuietHours, { refreshes: ['alerting'] });
  const clearing = useRouteMutation(clearQuietHours, { refreshes: ['alerting'] });
  const { errors } = form.formState;
  const save = form.submit((body) => setting.mutateAsync({ body }));

  function turn(isOn: boolean) {
    form.reset();
    if (isOn) save();
    else clearing.mutate(undefined, { onError: (error) => form.setError('root', { message: errorText(error) }) });
  }

  return {
    form,
    save,
    turn,
    isOn: setting.isPending || (saved !== null && !clearing.isPending),
    summary: saved ? t(saved.start < saved.end ? 'quietWithinDay' : 'quietOvernight', saved) : t('quietOff'),
    error: errors.start || errors.end ? t('badHours') : errors.root?.message,
  };
}
