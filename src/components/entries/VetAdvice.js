import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasCondition, isAttempt, needsVet} from '../../utils/entries';
import {ErrorText} from '../common/ErrorText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';

const getAdviceKey = visit => {
  if (isAttempt(visit)) {
    return 'attempt';
  }
  return hasCondition(visit, 'blood') ? 'blood' : visit.color;
};

export const VetAdvice = ({visit, onLayout}) => {
  const {t} = useTranslation();
  if (!needsVet(visit)) {
    return null;
  }
  return (
    <Row onLayout={onLayout} style={styles.advice}>
      <Icon glyph={Stethoscope} tone="redText" size={20} />
      <ErrorText message={t(`entry.advice.${getAdviceKey(visit)}`)} />
    </Row>
  );
};

const styles = StyleSheet.create({
  advice: {alignItems: 'flex-start'},
});
