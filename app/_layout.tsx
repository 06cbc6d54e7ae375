export { AppStack as default } from '@/features/shell/AppStack';

// Whatever screen the app starts on has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
