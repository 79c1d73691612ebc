import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const CATALOG = 'targets/widgets/Assets.xcassets';

/** @bacons/apple-targets labels the theme's sRGB values as Display P3, which makes them more saturated. */
export const withSrgbWidgetColors: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const catalog = join(mod.modRequest.projectRoot, CATALOG);
      for (const colorSet of readdirSync(catalog).filter((name) => name.endsWith('.colorset'))) {
        const file = join(catalog, colorSet, 'Contents.json');
        writeFileSync(file, readFileSync(file, 'utf8').replaceAll('"display-p3"', '"srgb"'));
      }
      return mod;
    },
  ]);
