// React Native's own fetch follows every redirect. Expo's can be told not to, and in a browser it is the page's.
import { fetch } from 'expo/fetch';
import { createHttp } from './client';
import type { Http } from './types';

export const http: Http = createHttp(fetch);

/** For sync, whose server is the user's own even in a test build. */
export const httpToOwnServer: Http = createHttp(fetch);
