import Cat from 'lucide-react-native/icons/cat';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {Image, StyleSheet} from 'react-native';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import {IconBadge} from '../common/IconBadge';

export const PhotoAvatar = ({uri, glyph = Cat, size}) => (
  <IconBadge glyph={glyph} size={size}>
    {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
  </IconBadge>
);

/** A null `cat` is the unknown cat. */
export const CatAvatar = ({cat, size}) => (
  <PhotoAvatar
    uri={usePhotoUri(cat?.photoId)}
    glyph={cat ? Cat : CircleQuestionMark}
    size={size}
  />
);
