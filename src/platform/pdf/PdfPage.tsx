import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { PAPER_COLOR } from '@/domain/notes/page';
import { newId } from '../random';
import type { PdfPageProps } from './types';

export function PdfPage({ bytes, onFailure }: PdfPageProps): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  const fail = useEffectEvent(onFailure);

  // The viewer reads only files.
  useEffect(() => {
    const file = new File(Paths.cache, `page-${newId()}.pdf`);
    const written = Promise.resolve().then(() => file.write(bytes));
    written.then(
      () => setUri(file.uri),
      (error: unknown) => fail(error),
    );
    return () => void written.then(() => file.delete()).catch(console.warn);
  }, [bytes]);

  if (uri === null) return null;
  return <Pdf key={uri} source={{ uri }} singlePage spacing={0} onError={onFailure} style={styles.page} />;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: PAPER_COLOR } });
