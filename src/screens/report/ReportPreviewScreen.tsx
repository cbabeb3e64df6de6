import { useRef, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BarButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { formatCount, joinParts } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../navigation/routes';

/** Shows the PDF, and opens the share sheet over it once it has loaded. */
export function ReportPreviewScreen({
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { path } = route.params;
  const { PdfViewer, shareSheet } = usePlatform();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const hasOfferedShare = useRef(false);
  const share = useAction('Could not share the PDF', () =>
    shareSheet.shareFile(path, 'application/pdf'),
  );

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    // Android reports the load again whenever it redraws the viewer.
    if (!hasOfferedShare.current) {
      hasOfferedShare.current = true;
      share.run();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={joinParts([
            'Preview',
            pageCount !== null && formatCount(pageCount, 'page'),
          ])}
        />
      }
      actions={
        <BarButton label="Share" icon="export-variant" onPress={share.run} />
      }
    >
      {hasFailed ? (
        <ScreenScrollView>
          <EmptyState
            icon="file-alert-outline"
            title="Could not show the preview"
            message="The PDF is ready. Share it to open it in another app."
          />
        </ScreenScrollView>
      ) : (
        <PdfViewer
          path={path}
          onLoad={handleLoad}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
