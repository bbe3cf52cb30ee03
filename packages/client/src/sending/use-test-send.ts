import { NewActions } from '@multipush/contract/actions';
import { limits } from '@multipush/contract/limits';
import { InstanceCode } from '@multipush/contract/message';
import { scheduleLimits } from '@multipush/contract/scheduled';
import { sendMessage, type SendRequest, Title } from '@multipush/contract/send';
import { tagLimits, Tags } from '@multipush/contract/tags';
import { fitsIn, line, Link, paragraph } from '@multipush/contract/text';
import { revealToken, type SendToken } from '@multipush/contract/tokens';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ApiError } from '../api/api-error.ts';
import { useApi } from '../api/context.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { decimalOf } from '../forms/decimal.ts';
import { useChosenFiles } from '../files/use-chosen-files.ts';
import { changedFields } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { ruleText } from '../i18n/rules.ts';
import { useTimeText } from '../i18n/time.ts';
import { useLanguage } from '../i18n/words.ts';
import { escalationOf, Routing, routingOf } from './routing.ts';
import { useSendingWords } from './words.ts';

const unlessBlank = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(schema.optional());

const paramRows = (repeated: string) =>
  z
    .array(z.object({ name: line(limits.paramName), value: paragraph(limits.paramValue) }))
    .superRefine((rows, context) => {
      for (const [index, { name, value }] of rows.entries()) {
        const refuse = (message: string) => context.addIssue({ code: 'custom', path: [index, 'name'], message });
        if (!name && value) refuse('must not be empty');
        if (name && rows.findIndex((row) => row.name === name) < index) refuse(repeated);
      }
    });

const betweenCommas = (typed: string) => typed.split(/[,，]/).flatMap((part) => part.trim() || []);

const tagList = (fault: string) =>
  z
    .string()
    .transform(betweenCommas)
    .refine((tags) => Tags.safeParse(tags).success, fault);

const answerButtons = (fault: string) =>
  z
    .string()
    .transform((typed) => betweenCommas(typed).map((label) => ({ id: label, label })))
    .refine((actions) => NewActions.safeParse(actions).success, fault);

const DelayMinutes = z
  .string()
  .transform(decimalOf)
  .pipe(
    z
      .number()
      .min(0)
      .max(scheduleLimits.days * 24 * 60),
  );

const schemaWith = (repeatedParam = '', badAnswers = '', badTags = '') =>
  Routing.safeExtend({
    tokenId: z.string(),
    title: unlessBlank(Title),
    content: z.string().refine((text) => fitsIn(text, limits.content), `must be at most ${limits.content} characters`),
    instanceCode: unlessBlank(InstanceCode),
    url: unlessBlank(Link),
    key: unlessBlank(line(limits.key)),
    params: paramRows(repeatedParam),
    tags: tagList(badTags),
    answers: answerButtons(badAnswers),
    delayMinutes: DelayMinutes,
  });

/** Leaves out what the token would supply anyway, and spells out an empty list that must override its default. */
function requestOf(values: z.output<ReturnType<typeof schemaWith>>, token: SendToken): Partial<SendRequest> {
  const { title, content, channels, instanceCode, url, key, priority, fallback, mustAcknowledge } = values;
  const usual = routingOf(token);
  const params = values.params.filter(({ name }) => name).map(({ name, value }) => [name, value] as const);
  return {
    title,
    content: content || undefined,
    channels,
    instanceCode,
    url,
    params: params.length > 0 ? Object.fromEntries(params) : undefined,
    priority: priority === usual.priority ? undefined : priority,
    key,
    tags: values.tags.length > 0 ? values.tags : undefined,
    fallback: fallback.length + usual.fallback.length > 0 ? fallback : undefined,
    escalate: escalationOf(values) ?? (usual.steps.length > 0 ? [] : undefined),
    mustAcknowledge: mustAcknowledge === usual.mustAcknowledge ? undefined : mustAcknowledge,
    actions: values.answers.length > 0 ? values.answers : undefined,
    delaySeconds: Math.round(values.delayMinutes * 60) || undefined,
  };
}

const hasText = ({ title, content }: { title?: string; content: string }) => Boolean(title || content.trim());

export type TestSend = ReturnType<typeof useTestSend>;

/** Sends as a script would: through the public route, with one of the user's tokens. */
export function useTestSend(tokens: SendToken[], preset: { channels?: string[] } = {}) {
  const t = useSendingWords();
  const language = useLanguage();
  const time = useTimeText();
  const api = useApi();
  const queryClient = useQueryClient();
  const blank = {
    title: '',
    content: '',
    instanceCode: '',
    url: '',
    key: '',
    params: [],
    tags: '',
    answers: '',
    delayMinutes: '',
  };
  const form = useSchemaForm(schemaWith(t('repeatedParam'), t('badAnswers'), t('badTags', tagLimits)), {
    defaultValues: { ...blank, tokenId: tokens[0]?.id, ...routingOf(tokens[0]), ...preset },
  });
  const params = useFieldArray({ control: form.control, name: 'params' });
  const chosenId = useWatch({ control: form.control, name: 'tokenId' });
  const token = tokens.find(({ id }) => id === chosenId);
  const setByHand = useRef(preset);

  /** Also shows that token's defaults, wherever the user has not chosen for themselves. */
  function chooseToken(tokenId: string) {
    const filledIn = { ...routingOf(token), ...setByHand.current };
    setByHand.current = { ...setByHand.current, ...changedFields(filledIn, form.getValues()) };
    const defaults = routingOf(tokens.find(({ id }) => id === tokenId));
    form.reset({ ...form.getValues(), ...defaults, ...setByHand.current, tokenId }, { keepDefaultValues: true });
  }

  // The chosen token may be revoked on another device.
  const replacementId = token ? undefined : tokens[0]?.id;
  const { setValue } = form;
  useEffect(() => {
    if (replacementId) setValue('tokenId', replacementId);
  }, [replacementId, setValue]);

  const files = useChosenFiles();
  const once = useAtMostOnce();
  const sending = useMutation({
    async mutationFn(values: Parameters<typeof requestOf>[0]) {
      const revealed = await api.call(revealToken, { params: { id: values.tokenId } });
      const body = requestOf(values, revealed);
      const options = { bearer: revealed.token, ...files.uploadWith(body) };
      return once([body, files.rows], (headers) => api.call(sendMessage, { headers, body }, options));
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['deliveries'] }),
    gcTime: 0,
  });

  return {
    form,
    token,
    chooseToken,
    files,
    /** Row `index` has the fields `params.index.name` and `params.index.value`. */
    paramRows: params.fields,
    canAddParam: params.fields.length < limits.params,
    addParam: () => params.append({ name: '', value: '' }),
    removeParam: (index: number) => params.remove(index),
    send: form.submit(
      async (values) => {
        // The server would list it among the token's refused requests for a week.
        if (!hasText(values) && files.rows.length === 0)
          throw new ApiError({ code: 'empty_message', message: 'give a title or a content' });
        await sending.mutateAsync(values);
        // What was sent stays for the next try, and is no longer unsaved.
        form.reset(form.getValues());
      },
      { empty_message: 'title', content_too_long: 'content' },
    ),
    sent: sending.data && {
      id: sending.data.id,
      schedule: sending.data.sendAt && t('scheduledFor', { time: time.full(sending.data.sendAt) }),
      warning: sending.data.warnings?.map((warning) => ruleText(warning, language)).join('\n'),
    },
    dismiss: sending.reset,
  };
}

const Draft = schemaWith();

/** The request that the form would send now, or nothing while it is blank or one of its fields is at fault. */
export function useDraftRequest({ form }: TestSend, token: SendToken) {
  const { data } = Draft.safeParse(useWatch({ control: form.control }));
  return data && hasText(data) ? requestOf(data, token) : undefined;
}
