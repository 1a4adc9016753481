import { userInfo } from 'node:os';
import pg from 'pg';
import { expect, test } from 'vitest';
import { completeAddress } from './address';

const { username } = userInfo();

test.each([
  ['postgresql:///shop', '/sockets', username],
  ['postgresql:///shop?host=/elsewhere', '/elsewhere', username],
  ['postgres://db.example.com/shop', 'db.example.com', username],
  ['postgresql://ana@/shop', '/sockets', 'ana'],
  ['postgresql://ana:secret@db.example.com/shop', 'db.example.com', 'ana'],
])('%s reaches %s as psql would', (address, host, user) => {
  const connectionString = completeAddress(address, { PGHOST: '/sockets' });
  expect(new pg.Client({ connectionString })).toMatchObject({ host, user, database: 'shop' });
});
