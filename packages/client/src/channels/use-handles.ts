import { type ChatHandle, listHandles, updateHandles } from '@multipush/contract/handles';
import { useState } from 'react';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { changedFields } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { defineWords, useLocalized } from '../i18n/words.ts';

export const useHandleWords = defineWords('handles', {
  en: {
    title: 'Your chat handles',
    about: "So that the team's robots can mention you when you are on call.",
    missing: 'Not entered for {{channels}}',
    example: 'Such as {{placeholder}}',
    comma: ', ',
  },
  zh: {
    title: '我的群聊账号',
    about: '填写后，值班时团队的群机器人可以 @ 你。',
    missing: '尚未填写：{{channels}}',
    example: '例如 {{placeholder}}',
    comma: '、',
  },
});

const usedFirst = ({ items }: { items: ChatHandle[] }) =>
  [...items].sort((a, b) => Number(b.isUsed) - Number(a.isUsed));

export const useHandles = (id: string) =>
  useRouteQuery('teams', listHandles, { params: { id } }, { select: usedFirst });

/** Names the team's robots that could not mention this member. */
export function useHandlesSummary(teamId: string) {
  const t = useHandleWords();
  const localized = useLocalized();
  const missing = useHandles(teamId).data?.filter(({ isUsed, handle }) => isUsed && !handle) ?? [];
  const channels = missing.map(({ name }) => localized(name)).join(t('comma'));
  return channels ? t('missing', { channels }) : t('about');
}

export function useHandlesForm(id: string, items: ChatHandle[]) {
  const t = useHandleWords();
  const localized = useLocalized();
  const [defaultValues] = useState({ handles: Object.fromEntries(items.map(({ type, handle }) => [type, handle])) });
  const form = useSchemaForm(updateHandles.body, { defaultValues });
  const { mutateAsync } = useRouteMutation(updateHandles, { refreshes: ['teams'] });
  return {
    form,
    fields: items.map(({ type, name, hint, placeholder }) => ({
      name: `handles.${type}` as const,
      label: localized(name),
      hint: localized(hint),
      placeholder: t('example', { placeholder }),
    })),
    /** Makes the submit handler. */
    save: (onSaved: () => void) =>
      form.submit(({ handles }) => {
        const body = { handles: changedFields(defaultValues.handles, handles) as typeof handles };
        return mutateAsync({ params: { id }, body }).then(onSaved);
      }),
  };
}
