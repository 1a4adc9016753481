import { z } from 'zod';

export const apiUrl = z
  .string("Set EXPO_PUBLIC_API_URL to the dev server's address.")
  .parse(process.env.EXPO_PUBLIC_API_URL);
