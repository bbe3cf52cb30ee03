import { type Attachment, formatSize, kindOf, linkedPicturesIn } from '@multipush/contract/attachments';
import { downloadFile } from '@multipush/contract/files';
import { getMessage, type Message } from '@multipush/contract/inbox';
import { printable } from '@multipush/contract/text';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/context.ts';
import { queryKeyOf, useRouteQuery } from '../api/queries.ts';
import { type Pictures, usePictures } from './use-pictures.ts';
import { useFileWords } from './words.ts';

/** The cached message's addresses may have expired, and its files been deleted, so they are asked for again. */
export function useAttachments({ id = '', attachments = [] }: Partial<Message>) {
  const { data } = useRouteQuery('files', getMessage, { params: { id } }, { enabled: attachments.length > 0 });
  const pictures = usePictures(id);
  const files = data?.attachments ?? attachments;
  return { files, pictures, hidden: linkedPicturesIn(files).filter(pictures.isHidden) };
}

const TONES = { stored: 'accent', linked: 'accent', no_room: 'warning', removed: 'neutral' } as const;

export type FileLook = ReturnType<typeof useFileLook>['look'];

/** How one file is shown. A picture that does not load is offered like any other file. */
export function useFileLook({ type, size, state, url }: Attachment, { addressOf, failed, noteFailure }: Pictures) {
  const t = useFileWords();
  const pictureUrl = (url && state === 'linked' ? addressOf(url) : url) ?? '';
  const hasFailed = failed.includes(pictureUrl);

  function lookOf() {
    if (state === 'no_room' || state === 'removed') return { look: state, detail: t(state) };
    const kind = hasFailed || !pictureUrl ? 'download' : kindOf(type);
    const fact = state === 'linked' ? URL.canParse(url ?? '') && new URL(url ?? '').host : formatSize(size ?? 0);
    const detail = [hasFailed && t('pictureFailed'), fact].filter(Boolean).join(' · ');
    return { look: state === 'linked' && kind !== 'picture' ? 'link' : kind, detail } as const;
  }

  return { ...lookOf(), tone: TONES[state], pictureUrl, onPictureError: () => noteFailure(pictureUrl) };
}

const TEXT_TIMEOUT_MS = 300_000;

/** Whole lines where it can, since a viewer lays out only the blocks that are in sight. */
const BLOCK = /[^]{1,4000}$|[^]{0,4000}\n|[^]{4000}[\udc00-\udfff]?/g;

const inBlocks = (text: string) => (printable(text).match(BLOCK) ?? []).map((block) => block.replace(/\r?\n$/, ''));

/** The whole of a stored text file, in blocks and without its terminal colours. */
export function useFileText(url: string) {
  const params = { key: url.slice(url.lastIndexOf('/') + 1) };
  const api = useApi();
  return useQuery({
    queryKey: queryKeyOf('files', downloadFile, params),
    queryFn: async ({ signal }) =>
      inBlocks(await api.call(downloadFile, { params }, { signal, timeoutMs: TEXT_TIMEOUT_MS })),
    // It never changes, so there is nothing to refresh once it is here.
    enabled: ({ state }) => state.data === undefined,
    gcTime: 0,
  });
}
