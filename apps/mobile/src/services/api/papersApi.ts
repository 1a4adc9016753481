import { paperSchema } from '@evenhand/api';
import type { Capture } from '../capture';
import type { Http } from './http';
import { sendPagesTo } from './sendPages';

export const createPapersApi = (http: Http, capture: Capture) => ({
  identify: sendPagesTo('/papers', paperSchema, http, capture),
});
