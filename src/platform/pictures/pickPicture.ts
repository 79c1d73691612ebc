import * as ImagePicker from 'expo-image-picker';

export type PictureSource = 'library' | 'camera';

export type PickedPicture = { outcome: 'picked'; base64: string } | { outcome: 'cancelled' | 'denied' };

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', base64: true, quality: 0.9 };

/** The system's photo picker needs no permission. The camera does. */
export async function pickPicture(source: PictureSource): Promise<PickedPicture> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launch(OPTIONS);
  if (canceled) return { outcome: 'cancelled' };
  const base64 = assets[0]?.base64;
  if (!base64) throw new Error('The picker gave an empty picture.');
  return { outcome: 'picked', base64 };
}
