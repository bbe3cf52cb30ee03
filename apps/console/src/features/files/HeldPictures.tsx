import { Button } from '@mantine/core';
import type { PictureOffer } from '@multipush/client/files/use-pictures';
import { ImageOff } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';

export function HeldPictures({ offer }: { offer: PictureOffer }) {
  if (!offer) return null;
  const action = (
    <Button variant="subtle" size="compact-sm" flex="none" onClick={offer.accept}>
      {offer.label}
    </Button>
  );
  return <Banner tone="accent" icon={ImageOff} text={offer.text} action={action} />;
}
