import Pdf from 'react-native-pdf';

import { spacing } from '../constants/theme';

const FIT_WIDTH = 0;
const MAX_SCALE = 4;

/** A scrolling, zoomable preview of the PDF file at `uri`. */
export default function PdfView({ uri, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={spacing.md}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
