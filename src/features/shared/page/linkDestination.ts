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
  return ['http:', 'https:'].includes(protocol) ? { url, place: host, isMail: false } : null;
}
