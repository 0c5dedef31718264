import { useId } from 'react';
import { Image } from 'react-native';
import Svg, {
  FeColorMatrix,
  Filter,
  Image as SvgImage,
} from 'react-native-svg';

interface MapImageProps {
  uri: string;
  /** Android allocates a bitmap of this size for a grey image. */
  size: number;
  isGrey: boolean;
}

export function MapImage({ uri, size, isGrey }: MapImageProps) {
  const filterId = useId();
  const dimensions = { width: size, height: size };
  if (!isGrey) {
    return <Image source={{ uri }} resizeMethod="resize" style={dimensions} />;
  }
  return (
    <Svg {...dimensions} style={dimensions}>
      <Filter id={filterId}>
        <FeColorMatrix type="saturate" values="0" />
      </Filter>
      <SvgImage href={{ uri }} {...dimensions} filter={`url(#${filterId})`} />
    </Svg>
  );
}
