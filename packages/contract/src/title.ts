/** Chinese characters are about twice as wide as Latin ones. */
const widthOf = (text: string) => text.length + (text.match(/[\u2e80-\u9fff]/g)?.length ?? 0);

/** Such a title is set smaller, as at full size it would push the body off a phone's screen. */
export const isLongTitle = (title: string) => widthOf(title) > 56;
