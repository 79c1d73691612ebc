import type { AndroidConfig } from 'expo/config-plugins';

type Component = { $: Record<string, string> & { 'android:name': string } };

// Lint looks for each class, and the app's own module cannot see these.
const removed = (name: string): Component => ({
  $: { 'android:name': name, 'tools:node': 'remove', 'tools:ignore': 'MissingClass,Instantiatable' },
});

/** Keeps libraries' components of one kind, such as `receiver`, out of the merged manifest. */
export function removeComponents(
  application: AndroidConfig.Manifest.ManifestApplication,
  kind: string,
  names: string[],
): void {
  const components = application as object as Partial<Record<string, Component[]>>;
  const others = components[kind]?.filter(({ $ }) => !names.includes($['android:name'])) ?? [];
  components[kind] = [...others, ...names.map(removed)];
}
