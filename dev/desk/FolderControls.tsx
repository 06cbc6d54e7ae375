import { useEffect, useState, type ReactNode } from 'react';

import type { FolderStatus, PhoneFolder } from '../phone';

async function addLineToEachNote(folder: PhoneFolder): Promise<void> {
  const line = `\nChanged by another app at ${new Date().toLocaleTimeString()}.\n`;
  for (const path of folder.status().paths) await folder.write(path, folder.read(path) + line);
}

function addNote(folder: PhoneFolder): Promise<void> {
  const title = `Note ${folder.status().paths.length + 1}`;
  return folder.write(`${title}.md`, `# ${title}\n\n- [ ] Written by another app\n`);
}

export function FolderControls(): ReactNode {
  const [status, setStatus] = useState<FolderStatus>();

  useEffect(() => {
    // The app, in its own frame, changes the status too.
    const timer = setInterval(() => setStatus(window.phone?.folder.status()), 500);
    return () => clearInterval(timer);
  }, []);

  function change(apply: (folder: PhoneFolder) => Promise<void>): void {
    void apply(window.phone.folder);
    setStatus(window.phone.folder.status());
  }

  return (
    <section inert={!status}>
      <h2>The Notes folder</h2>
      <div className="card">
        <div className="row">
          {status?.isGranted ? 'Granted to the app' : 'Grant it with “Add folder access”'}
          {status?.isGranted && (
            <button onClick={() => change((folder) => folder.revoke())}>Revoke</button>
          )}
        </div>
        <div className="row">
          <span>{status?.paths.length} notes</span>
          <button onClick={() => change(addNote)}>Add one</button>
          <button onClick={() => change(addLineToEachNote)}>Change them</button>
        </div>
        <label className="row">
          Read-only
          <input
            type="checkbox"
            checked={status?.isReadOnly === true}
            onChange={({ target }) => change((folder) => folder.setReadOnly(target.checked))}
          />
        </label>
        <label className="row">
          Grants don’t last, as on iOS
          <input
            type="checkbox"
            checked={status?.keepsGrants === false}
            onChange={({ target }) => change((folder) => folder.setKeepsGrants(!target.checked))}
          />
        </label>
      </div>
    </section>
  );
}
