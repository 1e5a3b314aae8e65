import {t} from '../languages/i18n';
import {hasCondition, isBloodColor, isWeight} from './entries';

const isVomitEntry = visit =>
  visit.kind === 'symptom' && hasCondition(visit, 'vomit');

export const getKindLabel = entry => {
  if (isWeight(entry)) {
    return t('entry.weight');
  }
  return isVomitEntry(entry)
    ? t('entry.conditions.vomit')
    : t(`entry.kinds.${entry.kind}`);
};

/** A visit's volume, color and conditions, as `{label, isAlarming}`. */
export const listVisitTags = visit => {
  const {volume, color, conditions} = visit;
  const conditionTags = conditions
    .filter(condition => condition !== 'vomit' || !isVomitEntry(visit))
    .map(condition => ({
      label: t(`entry.conditions.${condition}`),
      isAlarming: condition === 'blood',
    }));
  return [
    volume && {label: t(`entry.volumes.${volume}`), isAlarming: false},
    color && {
      label: t(`entry.colors.${color}`),
      isAlarming: isBloodColor(color),
    },
    ...conditionTags,
  ].filter(Boolean);
};
