import { runExpo } from './expo';

void runExpo('start', 'dev', '--localhost', '--port', process.env.PORT ?? '8081');
