import type { FileShelf } from '@evenhand/mobile/src/services/services';

const open = () => caches.open('evenhand.pdfs');

export const browserPdfShelf: FileShelf = {
  list: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  read: async (name) => {
    const kept = await (await open()).match(`/${name}`);
    return kept ? new Uint8Array(await kept.arrayBuffer()) : null;
  },
  write: async (name, bytes) => (await open()).put(`/${name}`, new Response(bytes)),
  remove: async (name) => void (await (await open()).delete(`/${name}`)),
};
