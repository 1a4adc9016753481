const FORM_FEED = '\f';

/**
 * Marks text as all that its page holds. Little text from a photo means a bad photo, but from a
 * PDF's text layer it only means a short page.
 */
export const markExact = (text: string) => text + FORM_FEED;

export const isMarkedExact = (text: string) => text.endsWith(FORM_FEED);
