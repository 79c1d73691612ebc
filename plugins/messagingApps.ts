import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SCHEMES = ['whatsapp', 'sms', 'mailto'];

const query = (scheme: string) => ({
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    },
  ],
});

/** Lets the Follow-up Composer ask whether a chat or mail app is installed. */
export const withMessagingApps: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = SCHEMES;
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    const known = queries.map(({ intent }) => intent?.[0]?.data?.[0]?.$['android:scheme']);
    queries.push(...SCHEMES.filter((scheme) => !known.includes(scheme)).map(query));
    return mod;
  });
};
