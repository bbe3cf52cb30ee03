import type { FileLook } from '@multipush/client/files/use-attachments';
import { File, FileText, FileX, Image, Link, type LucideIcon } from 'lucide-react';

export const fileIcons: Record<FileLook, LucideIcon> = {
  picture: Image,
  text: FileText,
  download: File,
  link: Link,
  no_room: FileX,
  removed: FileX,
};
