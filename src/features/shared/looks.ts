// The name, icon and colour of each place that a Document can come from or be filed in.
import Download from 'lucide-react-native/icons/download';
import Files from 'lucide-react-native/icons/files';
import FolderGlyph from 'lucide-react-native/icons/folder';
import FolderKey from 'lucide-react-native/icons/folder-key';
import FolderX from 'lucide-react-native/icons/folder-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';

import type { Folder, FolderColor, FolderGrant, Source } from '@/core/records';
import type { Tone } from '@/theme/tokens';
import type { TileLook } from '@/ui/Tile';

export interface PlaceLook {
  title: string;
  tile: TileLook;
}

export const SOURCE_LOOKS: Record<Source, PlaceLook> = {
  whatsapp: { title: 'WhatsApp', tile: { glyph: MessageCircle, tone: 'green' } },
  telegram: { title: 'Telegram', tile: { glyph: Send, tone: 'teal' } },
  drive: { title: 'Drive', tile: { glyph: HardDrive, tone: 'amber' } },
  downloads: { title: 'Downloads', tile: { glyph: Download, tone: 'violet' } },
  documents: { title: 'Documents', tile: { glyph: Files, tone: 'accent' } },
  other: { title: 'Other', tile: { glyph: Paperclip, tone: 'faint' } },
};

const UNFILED: PlaceLook = { title: 'Unfiled', tile: { glyph: Inbox, tone: 'faint' } };

export function folderTone(color: FolderColor): Tone {
  return color === 'blue' ? 'accent' : color;
}

/** No folder is Unfiled. */
export function folderLook(folder: Folder | null | undefined): PlaceLook {
  if (!folder) return UNFILED;
  return { title: folder.name, tile: { glyph: FolderGlyph, tone: folderTone(folder.color) } };
}

export function grantLook(grant: FolderGrant): PlaceLook {
  return { title: grant.label, tile: { glyph: FolderKey, tone: 'accent' } };
}

export const REVOKED_GRANT = {
  tile: { glyph: FolderX, tone: 'amber' },
  detail: 'Access removed — grant again',
  detailTone: 'amber',
} as const;
