interface LinkDestination {
  /** As the system will read it, which is not always how the author wrote it. */
  url: string;
  /** The host or the mail address. `https://bank.example@evil.example` leads to the latter. */
  place: string;
  isMail: boolean;
}

/** Null for any link but `http`, `https` and `mailto`. */
export function linkDestination(link: string): LinkDestination | null {
  if (!URL.canParse(link)) return null;
  const { href: url, protocol, host, pathname } = new URL(link);
  if (protocol === 'mailto:') return { url, place: pathname, isMail: true };
  if (protocol !== 'http:' && protocol !== 'https:') return null;
  return { url: escaped(url), place: escaped(host), isMail: false };
}

/** A phone's URL parser leaves look-alike and invisible letters in a host as they are. */
function escaped(text: string): string {
  return text.replace(/[^ -~]+/g, encodeURI);
}
