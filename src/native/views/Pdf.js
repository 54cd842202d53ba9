import PdfView from 'react-native-pdf';

const FIT_WIDTH = 0;

export const Pdf = ({ uri, label, onError, style }) => (
  <PdfView
    source={{ uri }}
    trustAllCerts={false}
    fitPolicy={FIT_WIDTH}
    maxScale={5}
    accessibilityLabel={label}
    onError={onError}
    style={style}
  />
);
