import { createContext, use, type ComponentType } from 'react';

import type { Device } from '@/core/device';
import type { FilePicker, IncomingFiles } from '@/core/files';
import type { Printer } from '@/core/printing';
import type { WebViewProps } from '@/core/webView';
import type { LibraryServices } from '@/library/types';

/** All that the app needs from the world outside it. An entry point hands these to `Root`. */
export interface Services extends LibraryServices {
  incomingFiles: IncomingFiles;
  filePicker: FilePicker;
  printer: Printer;
  device: Device;
  WebView: ComponentType<WebViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a <Root> above it.');
  return services;
}
