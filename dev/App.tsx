import { useEffect, useState, type ReactNode } from 'react';

import { Root } from '@/Root';

import { seedSampleLibrary } from './samples/seed';
import { phone, services } from './services';
import { loadFolder } from './standIns/folder';
import { appIsListening } from './standIns/incomingFiles';
import { nameSheets } from './standIns/sheetNames';

const VISITED = 'dev:visited';

/** The first visit fills the library with samples, unless it is a visit to `/?empty`. */
async function seedOnce(): Promise<void> {
  if (localStorage.getItem(VISITED)) return;
  localStorage.setItem(VISITED, 'yes');
  if (!new URLSearchParams(location.search).has('empty')) await seedSampleLibrary(services);
}

export function App(): ReactNode {
  const [isPrepared, setPrepared] = useState(false);

  useEffect(() => {
    nameSheets();
    void Promise.all([loadFolder(), seedOnce()]).then(() => setPrepared(true));
    void appIsListening.then(() => {
      window.phone = phone;
      // In a wide window, the desk around the frame has it too.
      if (window.frameElement) window.parent.phone = phone;
    });
  }, []);

  return isPrepared && <Root services={services} />;
}
