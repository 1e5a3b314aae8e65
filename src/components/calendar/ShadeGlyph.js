import {Icon} from '../common/Icon';
import {SHADE_ICONS, SHADE_TEXT_TONES} from './shades';

/** Marks amber and red, so that neither depends on color vision. */
export const ShadeGlyph = ({shade}) =>
  shade === 'amber' || shade === 'red' ? (
    <Icon glyph={SHADE_ICONS[shade]} tone={SHADE_TEXT_TONES[shade]} size={12} />
  ) : null;
