const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const entityOf = (character: string) => entities[character] ?? character;

/** Safe between tags and inside a quoted attribute. */
export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, entityOf);

/** Safe between tags only. Slack decodes these three entities and no others. */
export const escapeAngles = (text: string) => text.replace(/[&<>]/g, entityOf);
