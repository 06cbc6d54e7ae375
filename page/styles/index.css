@import './fonts.css';
@import './page.css';
@import './prose.css';
@import './lists.css';
@import './code.css';
@import './tables.css';
@import './pictures.css';
@import './notes.css';
