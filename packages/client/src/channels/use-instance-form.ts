import { type ChannelInfo, type InstanceField, isFieldInUse } from '@multipush/contract/channels';
import {
  createInstance,
  generateSecret,
  type Instance,
  testInstance,
  updateInstance,
} from '@multipush/contract/instances';
import type { Explanation } from '@multipush/contract/reasons/word';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ApiError } from '../api/api-error.ts';
import { useRouteMutation } from '../api/queries.ts';
import { useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useLocalized } from '../i18n/words.ts';
import { bodyOf, changesOf, codeFromName, initialValues, pathOf, schemaFor, settingsOf } from './instance-values.ts';
import { useChannelWords } from './words.ts';

/** The server gives a test the 15 seconds that it gives a delivery. */
const TEST_TIMEOUT_MS = 25_000;

export type InstanceEditor = ReturnType<typeof useInstanceForm>;

/** The Instance Editor of any channel type, drawn from the fields that the server declares for it. */
export function useInstanceForm(channel: ChannelInfo, instance?: Instance) {
  const t = useChannelWords();
  const localized = useLocalized();
  const errorText = useErrorText();
  const explain = useExplanation();
  const [defaultValues] = useState(initialValues(channel, instance));
  const form = useSchemaForm(schemaFor(channel, t('needsHttp')), { defaultValues });
  const [url, secret, keepsSecret, options] = useWatch({
    control: form.control,
    name: ['url', 'secret', 'keepsSecret', 'options'],
  });
  const draft = { ...settingsOf(channel, { url, secret, keepsSecret, options }), id: instance?.id };
  // Once open it stays open, so that no choice or error is ever out of sight.
  const [showsAdvanced, setShowsAdvanced] = useState(
    channel.fields.some(({ isAdvanced, name, initial = '' }) => isAdvanced && defaultValues.options[name] !== initial),
  );
  const paths = channel.fields.map(pathOf);

  function show(error: unknown) {
    const path = paths.find((candidate) => error instanceof ApiError && candidate === error.field);
    form.setError(path ?? 'root', { message: errorText(error) }, { shouldFocus: true });
  }

  const store = useEditor({ create: createInstance, update: updateInstance, refreshes: ['channels'], changesOf });
  const opened = instance && { id: instance.id, body: bodyOf(channel, defaultValues) };
  const test = useRouteMutation(testInstance, { timeoutMs: TEST_TIMEOUT_MS, onError: show });
  const generate = useRouteMutation(generateSecret, {
    onSuccess: (reply) => form.setValue('secret', reply.secret, { shouldDirty: true, shouldValidate: true }),
    onError: show,
  });

  // A test's result says nothing about settings typed after it.
  const { subscribe } = form;
  const { reset: forgetTest } = test;
  useEffect(() => subscribe({ formState: { values: true }, callback: forgetTest }), [subscribe, forgetTest]);

  function describe(field: InstanceField) {
    const path = pathOf(field);
    const label = localized(field.label);
    const isKept = path === 'secret' && keepsSecret && !secret;
    const isGenerated = path === 'secret' && secret === generate.data?.secret;
    const ownHint = field.hint && localized(field.hint);
    return {
      ...field,
      path,
      isKept,
      isGenerated,
      label: field.required || field.initial ? label : t('optional', { label }),
      hint: isKept ? t('secretKept') : isGenerated ? t('secretGenerated') : ownHint,
      placeholder: isKept ? '••••••••••••' : field.placeholder,
      choices: field.choices?.map((choice) => ({ value: choice.value, label: localized(choice.label) })),
    };
  }

  function faultText(kind: 'pausedUntilSaved' | 'testFailed', fault: Explanation | undefined) {
    const { text = '', hint, detail } = fault ?? {};
    return [t(kind, { reason: text }), hint, detail].filter(Boolean).join('\n');
  }

  const fields = channel.fields.filter((field) => isFieldInUse(field, options)).map(describe);
  // A type always has a default, so the switch can only move it here, never away.
  const isDefaultFixed = instance?.isDefault ?? channel.count === 0;
  const whyFixed = instance ? 'staysDefault' : 'firstIsDefault';

  return {
    form,
    title: t(instance ? 'editInstance' : 'newInstance', { channel: localized(channel.name) }),
    problem: instance?.problem ? faultText('pausedUntilSaved', explain(instance.reason, instance.problem)) : undefined,
    /** Ready to show. Each one's value is at its `path` in the form. */
    fields: fields.filter(({ isAdvanced }) => !isAdvanced),
    advanced: {
      fields: fields.filter(({ isAdvanced }) => isAdvanced),
      isOpen: showsAdvanced,
      open: () => setShowsAdvanced(true),
    },
    /** The settings as they are typed now. */
    draft,
    codeHint: t(instance ? 'codeChangeHint' : 'codeHint'),
    isDefaultFixed,
    defaultHint: t(isDefaultFixed ? whyFixed : 'defaultHint'),
    /** Fills in a new instance's code until the user has been to that field. */
    onNameChange: (name: string) => {
      if (instance || form.getFieldState('code').isTouched) return;
      form.setValue('code', codeFromName(name), { shouldValidate: form.formState.isSubmitted });
    },
    generateSecret: () => generate.mutate(),
    removeSecret: () => form.setValue('keepsSecret', false, { shouldDirty: true }),

    isTesting: test.isPending,
    testResult: test.data && {
      ok: test.data.ok,
      text: test.data.ok ? t('testPassed') : faultText('testFailed', explain(test.data.reason, test.data.error)),
    },
    test: async () => {
      form.clearErrors('root');
      if (!(await form.trigger(paths, { shouldFocus: true }))) return;
      test.mutate({ body: { ...draft, type: channel.type } });
    },

    /** Makes the submit handler. */
    save: (onSaved: (saved: Instance) => void) =>
      form.submit((values) => store(bodyOf(channel, values), opened).then(onSaved)),
  };
}
