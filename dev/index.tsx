import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { Desk } from './desk/Desk';
import { installBackButton } from './standIns/backButton';

// The desk loads this same page in an iframe, whose edges are then the app's whole window.
const hasRoomForDesk =
  window === window.parent && matchMedia('(min-width: 900px) and (min-height: 500px)').matches;

if (!hasRoomForDesk) installBackButton();
registerRootComponent(hasRoomForDesk ? Desk : App);
