export const openLink = (url: string) => void open(url, '_blank', 'noopener,noreferrer');
