// React Native's own fetch follows redirects, which would hand the password to another address.
export { fetch as send } from 'expo/fetch';
