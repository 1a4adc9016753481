export const endsSentence = (text: string) => /[.!?:]["'”’)\]]?$/.test(text.slice(-2));

/** A lowercase start, unless it is a list's "a." or "iv)". */
export const startsMidSentence = (text: string) =>
  /^(?![a-z][.)]|[ivx]{2,4}[.)])\p{Ll}/u.test(text);
