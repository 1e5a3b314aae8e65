import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectActiveCats} from '../../store/cats/catsSlice';
import {selectSoleWritableCat} from '../../store/entitlement/tierSelectors';
import {Chip, ChipGroup} from '../common/Chip';

/** Offers the cats that an entry of `catId` can move to. */
export const CatChips = ({
  label,
  catId,
  includesUnknownCat = false,
  onChange,
}) => {
  const {t} = useTranslation();
  const activeCats = useSelector(selectActiveCats);
  const soleWritableCat = useSelector(selectSoleWritableCat);
  const options = [
    ...(soleWritableCat ? [soleWritableCat] : activeCats),
    ...(includesUnknownCat ? [{id: null, name: t('cats.notSure')}] : []),
  ];
  return (
    <ChipGroup label={label}>
      {options.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === catId}
          onPress={() => id !== catId && onChange(id)}
        />
      ))}
    </ChipGroup>
  );
};
