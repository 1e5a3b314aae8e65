import {COLORS, CONDITIONS, VOLUMES} from '@pawtally/records';
import {useTranslation} from 'react-i18next';
import {theme} from '../../styles/theme';
import {hasCondition, isAttempt} from '../../utils/entries';
import {toggleValue} from '../../utils/toggleValue';
import {Chip, ChipGroup} from '../common/Chip';

/** A tap on a chosen chip clears it. */
export const VisitChips = ({visit, onChange}) => {
  const {t} = useTranslation();
  // An attempt hides volume and color, unless one is set and must stay editable.
  const hasOutput = !isAttempt(visit) || Boolean(visit.volume || visit.color);
  const toggleField = (field, value) =>
    onChange({[field]: visit[field] === value ? null : value});

  return (
    <>
      {hasOutput && (
        <ChipGroup label={t('entry.volume')}>
          {VOLUMES.map(volume => (
            <Chip
              key={volume}
              label={t(`entry.volumes.${volume}`)}
              isSelected={visit.volume === volume}
              onPress={() => toggleField('volume', volume)}
            />
          ))}
        </ChipGroup>
      )}
      {hasOutput && (
        <ChipGroup label={t('entry.color')}>
          {COLORS.map(color => (
            <Chip
              key={color}
              label={t(`entry.colors.${color}`)}
              swatch={theme.swatches[color]}
              isSelected={visit.color === color}
              onPress={() => toggleField('color', color)}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup label={t('entry.conditionsLabel')}>
        {CONDITIONS.map(condition => (
          <Chip
            key={condition}
            role="checkbox"
            label={t(`entry.conditions.${condition}`)}
            isSelected={hasCondition(visit, condition)}
            onPress={() =>
              onChange({conditions: toggleValue(visit.conditions, condition)})
            }
          />
        ))}
      </ChipGroup>
    </>
  );
};
