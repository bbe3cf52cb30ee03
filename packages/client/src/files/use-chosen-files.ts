import { formatSize } from '@multipush/contract/attachments';
import { useState } from 'react';
import { newIdempotencyKey } from '../api/use-at-most-once.ts';

interface ChosenFile {
  name: string;
  size?: number;
  /** What FormData takes: on a phone, the file's place. */
  part: Blob | { uri: string; name: string; type: string };
}

const UPLOAD_TIMEOUT_MS = 600_000;

export type ChosenFiles = ReturnType<typeof useChosenFiles>;

/** The files that a form is to send. */
export function useChosenFiles() {
  const [files, setFiles] = useState<(ChosenFile & { id: string })[]>([]);

  /** The options that make a call carry the files beside these fields, if there are any. */
  function uploadWith(fields: object) {
    if (files.length === 0) return undefined;
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    for (const { part } of files) form.append('file', part as Blob);
    return { form, timeoutMs: UPLOAD_TIMEOUT_MS };
  }

  return {
    rows: files.map(({ id, name, size }) => ({
      id,
      name,
      label: size === undefined ? name : `${name} (${formatSize(size)})`,
      remove: () => setFiles((all) => all.filter((file) => file.id !== id)),
    })),
    add: (chosen: ChosenFile[]) =>
      setFiles((all) => [...all, ...chosen.map((file) => ({ ...file, id: newIdempotencyKey() }))]),
    uploadWith,
  };
}
