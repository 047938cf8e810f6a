import { View } from 'react-native';

import { useServices } from '../../contexts/services-context';
import { LoadingOverlay } from './LoadingOverlay';
import { PdfToolbar } from './PdfToolbar';
import { usePdfViewModel, type PdfViewProps } from './use-pdf-view-model';

export function PdfView(props: PdfViewProps) {
  const { WebView } = useServices();
  const { position, goToPage, changeZoom, webViewProps } = usePdfViewModel(props);

  return (
    <View className="flex-1">
      <WebView source={{ kind: 'pdfViewer' }} {...webViewProps} />
      {position ? <PdfToolbar position={position} onGoToPage={goToPage} onZoom={changeZoom} /> : <LoadingOverlay />}
    </View>
  );
}
