import { crypto } from '@/adapters/crypto';
import { createDiagnostics, type SentEvent } from '@/adapters/diagnostics';
import { repository } from '@/adapters/repository';
import type { Services } from '@/services';

import type { Phone } from './phone';
import { copiedTexts, device, openedLinks, requestedImages, servedImages } from './standIns/device';
import { breakable, setFault } from './standIns/faults';
import { filePicker } from './standIns/filePicker';
import { folder, folderAccess } from './standIns/folder';
import { incomingFiles, receive } from './standIns/incomingFiles';
import { printer } from './standIns/printer';
import { privateFiles } from './standIns/privateFiles';
import { shared, sharing } from './standIns/sharing';
import { killWebViews, WebView } from './standIns/WebView';

const sentEvents: SentEvent[] = [];

/** The side of the stand-ins that faces the app. */
export const services: Services = {
  repository: {
    load: repository.load,
    save: breakable('recordWrite', repository.save),
    remove: breakable('recordWrite', repository.remove),
  },
  privateFiles: { ...privateFiles, write: breakable('fileWrite', privateFiles.write) },
  printer: { ...printer, print: breakable('print', printer.print) },
  diagnostics: createDiagnostics(async (events) => void sentEvents.push(...events), 0),
  folderAccess,
  sharing,
  crypto,
  incomingFiles,
  filePicker,
  device,
  WebView,
  now: () => Date.now(),
};

/** The side that faces the panel and the tests. */
export const phone: Phone = {
  receive,
  shared,
  openedLinks,
  copiedTexts,
  diagnostics: sentEvents,
  requestedImages,
  serveImage: (url, dataUri) => void servedImages.set(url, dataUri),
  setFault,
  killWebViews,
  folder,
};
