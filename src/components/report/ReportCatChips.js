import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectAllCats} from '../../store/cats/catsSlice';
import {Chip, ChipGroup} from '../common/Chip';

/** Offers every cat, archived ones included. With one cat it renders nothing. */
export const ReportCatChips = ({catId, disabled, onChange}) => {
  const {t} = useTranslation();
  const cats = useSelector(selectAllCats);
  if (cats.length === 1) {
    return null;
  }
  return (
    <ChipGroup label={t('entry.cat')}>
      {cats.map(({id, name, archived}) => (
        <Chip
          key={id}
          label={archived ? t('exportPdf.archivedCat', {name}) : name}
          isSelected={id === catId}
          disabled={disabled}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
};
