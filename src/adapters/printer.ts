import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { A4, PAGE_MARGIN_POINTS as MARGIN, type Printer } from '@/core/printing';

// Only iOS reads `margins`, and only Android follows the HTML's own `@page` margins.
const setsMargins = Platform.OS === 'ios';

export const printer: Printer = {
  setsMargins,

  async print(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4,
      // Without this, Android scales the PDF's text with the system font size.
      textZoom: 100,
      ...(setsMargins && { margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }),
    });
    const printed = new File(uri);
    try {
      return await printed.bytes();
    } finally {
      // Left in the cache, it would outlive the Document that it was made from.
      printed.delete();
    }
  },
};
