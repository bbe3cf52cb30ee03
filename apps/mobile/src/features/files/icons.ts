import type { FileLook } from '@multipush/client/files/use-attachments';
import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';

export const fileIcons: Record<FileLook, LucideIcon> = {
  picture: Image,
  text: FileText,
  download: File,
  link: Link,
  no_room: FileX,
  removed: FileX,
};
