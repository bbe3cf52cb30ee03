export const isLinkUrl = (url: string) => /^(?:https?:\/\/|mailto:|tel:)\S/i.test(url);

export const isWebUrl = (url: string) => /^https?:\/\/\S/i.test(url);

export const isImageUrl = (url: string) => isWebUrl(url) || /^data:image\/(?:png|jpeg|gif|webp);base64,/i.test(url);

/** Encodes what would end an address early inside any provider's link syntax. */
export const sealUrl = (url: string) => url.replace(/[\s<>"`|\\]/g, encodeURIComponent);

/** Whether a link's text only repeats its address. */
export const isOwnLabel = (url: string, label: string) =>
  label === url.replace(/^(?:mailto|tel):/i, '') || label === url;
