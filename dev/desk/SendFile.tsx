import { toBase64 } from '@exodus/bytes/base64.js';
import { useState, type DragEvent, type ReactNode } from 'react';

import { SAMPLES } from '../samples';
import { SENDERS, uriFrom, type Sender } from '../senders';
import { chooseFiles } from '../standIns/filePicker';
import { Choice } from './Choice';

export function SendFile(): ReactNode {
  const [sender, setSender] = useState<Sender>('WhatsApp');
  const [sample, setSample] = useState(SAMPLES[0]);
  const [isDraggedOver, setDraggedOver] = useState(false);

  function send(name: string, bytes: Uint8Array): Promise<void> {
    return window.phone.receive({ name, base64: toBase64(bytes), uri: uriFrom(sender) });
  }

  async function sendAll(files: File[]): Promise<void> {
    for (const file of files) await send(file.name, new Uint8Array(await file.arrayBuffer()));
  }

  function onDrag(event: DragEvent): void {
    event.preventDefault();
    setDraggedOver(event.type === 'dragover');
    if (event.type === 'drop') void sendAll([...event.dataTransfer.files]);
  }

  return (
    <section>
      <h2>Open a file from</h2>
      <Choice label="Sender" options={SENDERS} value={sender} onChange={setSender} />
      <div className="card">
        <div className="row">
          <select
            aria-label="Sample"
            onChange={({ target }) => setSample(SAMPLES[target.selectedIndex])}
          >
            {SAMPLES.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
          </select>
          <button
            className="solid"
            onClick={async () => sample && send(sample.name, await sample.read())}
          >
            Send
          </button>
        </div>
      </div>
      <button
        className={isDraggedOver ? 'drop over' : 'drop'}
        onClick={async () => sendAll(await chooseFiles())}
        onDragOver={onDrag}
        onDragLeave={onDrag}
        onDrop={onDrag}
      >
        Drop a file of your own here, or choose one
      </button>
    </section>
  );
}
