import { useStar } from '@multipush/client/inbox/use-star';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxItem } from '@multipush/contract/inbox';
import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';

const FilledStar = ((props: LucideProps) => <Star {...props} fill={props.color} />) as LucideIcon;

/** For a row. */
export function StarMark() {
  return (
    <View role="img" aria-label={useInboxWords()('starred')} style={{ alignSelf: 'flex-start', marginTop: 5 }}>
      <Icon icon={FilledStar} color="accent" size={13} />
    </View>
  );
}

/** It goes beside a title, whose line it leaves as high as it was. */
export function StarButton({ message }: { message: InboxItem }) {
  const { isStarred, label, toggle } = useStar(message);
  return (
    <View style={{ alignSelf: 'flex-start', marginVertical: -8, marginEnd: -12 }}>
      <IconButton icon={isStarred ? FilledStar : Star} label={label} onPress={toggle} />
    </View>
  );
}
