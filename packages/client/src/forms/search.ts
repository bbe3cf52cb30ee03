const bare = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s._-]/g, '');

/** For a short list of names. Case, spaces, hyphens and full-width letters make no difference. */
export const matchesSearch = (search: string, names: string[]) =>
  names.some((name) => bare(name).includes(bare(search)));
