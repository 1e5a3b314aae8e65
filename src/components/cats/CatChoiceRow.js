import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {SelectionMark} from '../common/SelectionMark';
import {CatAvatar} from './CatAvatar';

/** A cat in a list of choices. A null `cat` is the unknown cat. */
export const CatChoiceRow = ({
  cat,
  isSelected,
  role = 'radio',
  ...rowProps
}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      title={cat?.name ?? t('cats.notSure')}
      leading={<CatAvatar cat={cat} />}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
};
