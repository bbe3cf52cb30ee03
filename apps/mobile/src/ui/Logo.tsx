import { logoSvg } from '@multipush/client/logo';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function Logo({ size = 56 }: { size?: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={logoSvg} width={size} height={size} />
    </View>
  );
}
