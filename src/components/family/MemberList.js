import {MAX_HOUSEHOLD_MEMBERS} from '@pawtally/records';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectUserId} from '../../store/account/accountSlice';
import {removeMember} from '../../store/account/householdThunks';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ErrorText} from '../common/ErrorText';
import {IconBadge} from '../common/IconBadge';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';

const MemberRow = ({member: {userId, email}, ownerId}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const ownUserId = useSelector(selectUserId);
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const roles = [
    userId === ownUserId && t('family.you'),
    userId === ownerId && t('family.owner'),
  ].filter(Boolean);

  const confirmRemoval = async () => {
    const isConfirmed = await askConfirmation({
      title: t('family.removeTitle'),
      message: t('family.removeMessage', {email}),
      confirmLabel: t('family.removeConfirm'),
    });
    if (isConfirmed) {
      await runAction(() => dispatch(removeMember(userId)));
    }
  };

  return (
    <Row style={styles.member}>
      <IconBadge>
        <AppText variant="smallLabel" tone="accent" maxFontSizeMultiplier={1}>
          {[...email][0].toUpperCase()}
        </AppText>
      </IconBadge>
      <Row isSpread wraps style={styles.details}>
        <AppText variant="small" tone="body">
          {email}
        </AppText>
        {roles.length > 0 && <Tag label={roles.join(' · ')} />}
        {ownUserId === ownerId && userId !== ownerId && (
          <Button
            variant="dangerLink"
            label={t('family.remove')}
            aria-label={t('family.removeLabel', {email})}
            isBusy={isBusy}
            onPress={confirmRemoval}
          />
        )}
        <ErrorText message={errorMessage} />
      </Row>
    </Row>
  );
};

export const MemberList = ({household: {members, ownerId}}) => {
  const {t} = useTranslation();
  return (
    <>
      <Row isSpread>
        <AppText role="heading" variant="label">
          {t('family.members')}
        </AppText>
        <AppText variant="small">
          {t('family.memberCount', {
            count: members.length,
            max: MAX_HOUSEHOLD_MEMBERS,
          })}
        </AppText>
      </Row>
      <ListCard>
        {members.map(member => (
          <MemberRow key={member.userId} member={member} ownerId={ownerId} />
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  member: {
    columnGap: theme.spacing.medium,
    minHeight: 60,
    paddingVertical: theme.spacing.small,
  },
  details: {flex: 1, rowGap: 0},
});
