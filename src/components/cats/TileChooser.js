import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectActiveCats} from '../../store/cats/catsSlice';
import {
  selectTileCatIds,
  tilesChosen,
} from '../../store/settings/settingsSlice';
import {selectTileTimers} from '../../store/timers/timerSelectors';
import {MAX_TILE_COUNT} from '../../utils/timer';
import {toggleValue} from '../../utils/toggleValue';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Chip, ChipGroup} from '../common/Chip';

/** Chooses which four cats have a tile on Home, when there are more. */
export const TileChooser = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const cats = useSelector(selectActiveCats);
  const isAutomatic = useSelector(selectTileCatIds).length === 0;
  const visibleCatIds = useSelector(selectTileTimers).map(
    timer => timer.cat.id,
  );
  const isAtTileLimit = visibleCatIds.length === MAX_TILE_COUNT;

  if (cats.length <= MAX_TILE_COUNT) {
    return null;
  }
  return (
    <>
      <ChipGroup label={t('cats.tiles')}>
        {cats.map(({id, name}) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={visibleCatIds.includes(id)}
            disabled={isAtTileLimit && !visibleCatIds.includes(id)}
            onPress={() =>
              dispatch(tilesChosen(toggleValue(visibleCatIds, id)))
            }
          />
        ))}
      </ChipGroup>
      {isAutomatic ? (
        <AppText variant="caption">{t('cats.tilesAutomatic')}</AppText>
      ) : (
        <Button
          variant="link"
          label={t('cats.resetTiles')}
          onPress={() => dispatch(tilesChosen([]))}
        />
      )}
    </>
  );
};
