// The program inside the WebView.
import { on, post } from './app';
import { setAppearance } from './appearance';
import { receiveImage } from './blocks/images';
import { endSearch, find, findAgain, markSlot, stepToMatch } from './navigation/find';
import { followLine, jumpToLine } from './navigation/jumps';
import { sendOutline } from './navigation/outline';
import { cancelPrint, print } from './print/printing';
import { startLongPressToCopy } from './touch/copying';
import { startTaps } from './touch/taps';
import { setTask, startTicks } from './touch/ticks';
import { startFinishing } from './view/finishing';
import { watchFigures } from './view/lazyFigures';
import { show, update } from './view/opening';
import { startSidewaysScrolling } from './view/sideways';
import { onSlot } from './view/slots';
import { startView } from './view/view';
import { warmUp } from './warmUp';
import { resetZoom, startZoom, zoomByStep } from './zoom/zoom';

on('appearance', setAppearance);
on('appearance', watchFigures);
on('show', resetZoom);
on('show', ({ text, line, more = false }) => show(text, line, more));
on('show', endSearch);
on('update', ({ text }) => update(text));
on('update', findAgain);
on('jump', ({ line }) => jumpToLine(line));
on('follow', ({ line }) => followLine(line));
on('setTask', ({ line, checked }) => setTask(line, checked));
on('requestOutline', sendOutline);
on('find', ({ query }) => find(query));
on('findStep', ({ step }) => stepToMatch(step));
on('image', ({ url, dataUri }) => receiveImage(url, dataUri));
on('zoom', ({ step }) => zoomByStep(step));
on('print', print);
on('cancelPrint', ({ job }) => cancelPrint(job));

startView();
onSlot('drawn', markSlot);
startFinishing(markSlot);
startSidewaysScrolling();
startTaps();
startTicks();
startLongPressToCopy();
startZoom();

warmUp();
post({ type: 'ready' });
