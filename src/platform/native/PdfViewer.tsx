import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../types';
import { toFileUri } from './fileUri';

const FIT_TO_WIDTH = 0;

/** Replaces the library's default, which is the text "0.00%". */
function renderActivityIndicator(): ReactElement {
  return <ActivityIndicator />;
}

export function PdfViewer({
  path,
  onLoad,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: toFileUri(path) }}
      fitPolicy={FIT_TO_WIDTH}
      renderActivityIndicator={renderActivityIndicator}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={() => onError()}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
