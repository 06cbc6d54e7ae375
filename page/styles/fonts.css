@import '@fontsource/inter/vietnamese-400.css';
@import '@fontsource/inter/vietnamese-400-italic.css';
@import '@fontsource/inter/vietnamese-700.css';
@import '@fontsource/inter/greek-400.css';
@import '@fontsource/inter/greek-400-italic.css';
@import '@fontsource/inter/greek-700.css';
@import '@fontsource/inter/cyrillic-400.css';
@import '@fontsource/inter/cyrillic-400-italic.css';
@import '@fontsource/inter/cyrillic-700.css';
@import '@fontsource/inter/latin-ext-400.css';
@import '@fontsource/inter/latin-ext-400-italic.css';
@import '@fontsource/inter/latin-ext-700.css';
@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-400-italic.css';
@import '@fontsource/inter/latin-700.css';

/* The whole font, since its web subsets have no box-drawing characters. */
@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}
