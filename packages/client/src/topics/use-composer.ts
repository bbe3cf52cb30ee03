import { NewPost, publishPost } from '@multipush/contract/posts';
import dayjs from 'dayjs';
import { z } from 'zod';
import { useRouteMutation } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { toast } from '../forms/toast.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useTimeText } from '../i18n/time.ts';
import { usePostWords } from './post-words.ts';

/** An empty field is one that was left out. */
const Draft = NewPost.pick({ title: true, content: true, priority: true }).extend({
  url: z
    .string()
    .transform((url) => url.trim() || undefined)
    .pipe(NewPost.shape.url),
  sendAt: z
    .string()
    .transform((time) => time || undefined)
    .pipe(NewPost.shape.sendAt),
});

/** The form's `sendAt` is an ISO time, or empty for now. */
export function useComposer(id: string) {
  const t = usePostWords();
  const time = useTimeText();
  const form = useSchemaForm(Draft, {
    defaultValues: { title: '', content: '', url: '', priority: 'normal', sendAt: '' },
  });
  const { mutateAsync } = useRouteMutation(publishPost, { refreshes: ['topics'] });
  const once = useAtMostOnce();

  async function send(body: z.output<typeof Draft>) {
    const { status, sendAt } = await once(body, (headers) => mutateAsync({ params: { id }, headers, body }));
    toast(status === 'scheduled' ? t('scheduledFor', { time: time.full(sendAt) }) : t('onItsWay'));
  }

  /** Makes the submit handler. */
  const publish = (onPublished: () => void) =>
    form.submit((body) => send(body).then(onPublished), {
      empty_message: 'title',
      content_too_long: 'content',
    });

  return { form, publish };
}

/** For a picker of send times. It starts at a full hour that is not about to pass. */
export const sendTimeRange = () => ({
  earliest: new Date(),
  suggested: dayjs().add(75, 'minutes').startOf('hour').toDate(),
  latest: dayjs().add(1, 'year').toDate(),
});
