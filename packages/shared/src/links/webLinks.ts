/** Printable ASCII only, since Japanese text follows a link with no space between. */
const WEB_LINK_PATTERN = /https?:\/\/[!-~]*[\w/=-]/g;

/** The distinct `http` and `https` URLs in `text`, without trailing punctuation. */
export function findWebLinks(text: string): string[] {
  return [...new Set(text.match(WEB_LINK_PATTERN))];
}
