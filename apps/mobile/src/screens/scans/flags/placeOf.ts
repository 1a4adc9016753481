import type { Flag } from '@evenhand/api';

/** "Renewal, page 2", or as much of that as is known. */
export const placeOf = ({ heading, pageIndex }: Pick<Flag, 'heading' | 'pageIndex'>) =>
  [heading, pageIndex !== null && `${heading ? 'page' : 'Page'} ${pageIndex + 1}`]
    .filter(Boolean)
    .join(', ');
