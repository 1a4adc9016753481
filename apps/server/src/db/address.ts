import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

// Where Debian and Homebrew put the socket. Over TCP, Debian would ask for a password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** Fills in what an address leaves out as psql would: the local server, and the current user. */
export const completeAddress = (address: string, environment = process.env): string | null => {
  // psql takes a user without a host, which a URL cannot hold.
  const withHost = address.replace('@/', '@localhost/');
  const url = URL.parse(withHost);
  if (!url || !/^postgres(ql)?:\/\//.test(url.href)) return null;

  const { searchParams } = url;
  const { PGHOST, PGPORT = '5432', PGUSER } = environment;
  if ((!url.host || withHost !== address) && !searchParams.has('host')) {
    const port = searchParams.get('port') ?? PGPORT;
    const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
    searchParams.set('host', PGHOST ?? socket ?? 'localhost');
    searchParams.set('port', port);
  }
  if (!url.username && !searchParams.has('user')) {
    searchParams.set('user', PGUSER ?? userInfo().username);
  }
  return url.href;
};
