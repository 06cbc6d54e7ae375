import type { Source } from './records';

type NoParams = Record<string, never>;

/** Every event there is. No parameter is free text, so none can carry a name or content. */
export interface DiagnosticEvents {
  app_installed: NoParams;
  file_receive: { source: Source };
  file_import: { count: number };
  document_open: { source: Source };
  document_star: { count: number };
  document_rename: NoParams;
  document_move: { count: number };
  document_delete: { count: number };
  share_original: NoParams;
  task_toggle: NoParams;
  code_copy: NoParams;
  link_open: NoParams;
  image_load: NoParams;
  outline_open: NoParams;
  find_open: NoParams;
  search_open: NoParams;
  diagram_open: NoParams;
  diagram_error: NoParams;
  export_pdf: NoParams;
  editor_open: NoParams;
  editor_save: NoParams;
  folder_create: NoParams;
  folder_edit: NoParams;
  folder_reorder: NoParams;
  folder_delete: NoParams;
  grant_add: NoParams;
  grant_remove: NoParams;
  theme_change: { theme: 'system' | 'dark' | 'light' };
}

export interface Diagnostics {
  track<Name extends keyof DiagnosticEvents>(name: Name, params: DiagnosticEvents[Name]): void;
  /** Sends the error's type and stack frames at once, never its message. */
  recordError(error: unknown): void;
  /** Off until the stored setting is known. Turning it off drops what is queued. */
  setEnabled(enabled: boolean): void;
}
