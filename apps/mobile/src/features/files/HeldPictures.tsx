import type { PictureOffer } from '@multipush/client/files/use-pictures';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Banner } from '../../ui/Banner.tsx';

export function HeldPictures({ offer }: { offer: PictureOffer }) {
  if (!offer) return null;
  const { text, label, accept } = offer;
  return <Banner tone="accent" icon={ImageOff} text={text} action={{ label, onPress: accept }} />;
}
