import { formatSize, type Attachment } from '@multipush/contract/attachments';
import type { Language } from '@multipush/contract/text';

const LOST = {
  no_room: { en: 'not kept: no room', zh: '空间不足，未保存' },
  removed: { en: 'deleted', zh: '已删除' },
};

/** Such as "shot.png (1.4 MB)". */
export function fileLabelOf({ name, size, state }: Attachment, language: Language) {
  if (state === 'linked') return name;
  return `${name} (${state === 'stored' ? formatSize(size ?? 0) : LOST[state][language]})`;
}
